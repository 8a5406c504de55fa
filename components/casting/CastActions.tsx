import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { CastEditor } from '../../hooks/useCastEditor';
import { useLayout } from '../../hooks/useLayout';
import { getChapterRoleName, needsPassageDecision } from '../../rules/casting';
import type { PassagePolicy } from '../../types/casting';
import type { CastSetup } from '../../types/reading';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { PassageQuestionSheet } from './PassageQuestionSheet';

interface CastActionsProps {
  editor: CastEditor;
  submitLabel: string;
  /** Receives a complete cast whose sensitive passages have a reader or are skipped. */
  onSubmit: (setup: CastSetup) => Promise<void>;
}

/** Auto-assign, and the submit button with the reason that it is disabled. */
export function CastActions({ editor, submitLabel, onSubmit }: CastActionsProps): ReactElement {
  const { t } = useTranslation('casting');
  const { isLargeText, isShort } = useLayout();
  const [isQuestionOpen, setIsQuestionOpen] = useState(false);
  const { input, setup, unassignedParts } = editor;
  const isComplete = unassignedParts.length === 0;
  const size = isShort ? 'regular' : 'large';

  function getDisabledReason(): string {
    if (input.readers.length === 0) return t('blocked.nobody');
    if (unassignedParts.length > 1) return t('blocked.roles', { count: unassignedParts.length });
    return t('blocked.role', { role: getChapterRoleName(input.script, unassignedParts[0].role) });
  }

  function submitWithPolicy(passagePolicy: PassagePolicy): Promise<void> {
    setIsQuestionOpen(false);
    return onSubmit({ ...setup, options: { ...setup.options, passagePolicy } });
  }

  return (
    <View style={styles.actions}>
      {!isComplete && (
        <AppText variant="caption" align="center" maxScale={1.5} role="status">
          {getDisabledReason()}
        </AppText>
      )}
      <View style={styles.buttons}>
        <Button
          size={size}
          variant={isComplete ? 'secondary' : 'primary'}
          icon={isLargeText ? undefined : 'sparkles'}
          label={t('autoAssign')}
          disabled={input.readers.length === 0}
          onPress={editor.autoAssign}
          style={styles.button}
        />
        <Button
          size={size}
          icon={isLargeText ? undefined : 'play'}
          label={submitLabel}
          disabled={!isComplete}
          accessibilityHint={isComplete ? undefined : getDisabledReason()}
          onPress={() => (needsPassageDecision(input) ? setIsQuestionOpen(true) : onSubmit(setup))}
          style={[styles.button, styles.submit]}
        />
      </View>
      {isQuestionOpen && (
        <PassageQuestionSheet
          readers={input.readers}
          onChoose={submitWithPolicy}
          onClose={() => setIsQuestionOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
  submit: { flexGrow: 2 },
});
