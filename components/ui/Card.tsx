import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { Touchable, type TouchableProps } from './Touchable';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[styles.card, styles.padded, style]} />;
}

/** A pressable card with no padding, so that a picture can reach its edges. */
export function TouchableCard({ style, ...touchableProps }: TouchableProps): ReactElement {
  return <Touchable {...touchableProps} style={[styles.card, style]} />;
}

function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

/** A card of rows with a divider between each two. */
export function RowGroup({ children, style, ...viewProps }: ViewProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View {...viewProps} style={[styles.card, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg },
  divider: { height: 1, backgroundColor: colors.hairline },
});
