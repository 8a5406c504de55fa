import type { ReactElement, Ref } from 'react';
import { StyleSheet, View, type TextInput as NativeTextInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { colors, radii, spacing, textVariants } from '../../constants/theme';
import { useTextScale } from '../../providers/textScaleStore';
import { AppText } from './AppText';
import { InlineError } from './InlineError';

interface TextFieldProps extends Omit<TextInputProps, 'label' | 'error' | 'style' | 'ref'> {
  label: string;
  error?: string | null;
  ref?: Ref<NativeTextInput>;
}

export function TextField({ label, error, ...inputProps }: TextFieldProps): ReactElement {
  const fontSize = textVariants.body.fontSize * useTextScale();
  return (
    <View style={styles.field}>
      <AppText variant="label" aria-hidden>
        {label}
      </AppText>
      {/* Above the input, where the keyboard cannot cover it. */}
      {error ? <InlineError message={error} /> : null}
      <TextInput
        mode="outlined"
        aria-label={label}
        aria-invalid={Boolean(error)}
        autoCorrect={false}
        // Not `submitBehavior`, which react-native-web ignores.
        blurOnSubmit={!inputProps.onSubmitEditing}
        error={Boolean(error)}
        placeholderTextColor={colors.secondaryText}
        activeOutlineColor={colors.lapis}
        outlineStyle={styles.outline}
        {...inputProps}
        style={[styles.input, { fontSize, height: fontSize + spacing.xxl }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  input: { backgroundColor: colors.card },
  outline: { borderRadius: radii.md },
});
