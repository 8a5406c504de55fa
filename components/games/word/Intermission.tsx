import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../../constants/theme';
import type { TeamLabel } from '../../../hooks/useGameLabels';
import { useGameLayout } from '../../../hooks/useGameLayout';
import { AppText } from '../../ui/AppText';
import { Entrance } from '../../ui/motion';
import { Prompt } from '../Prompt';
import { TeamAvatars } from '../TeamAvatars';
import { ClayTile } from './ClayTile';

export interface IntermissionProps {
  title: string;
  message: string;
  avatars?: TeamLabel['avatars'];
  foundWords?: readonly string[];
  missedWords?: readonly string[];
}

/** Shown while the timer is stopped: before a round, during a pause and after it. */
export function Intermission({
  title,
  message,
  avatars,
  foundWords = [],
  missedWords = [],
}: IntermissionProps): ReactElement {
  const { t } = useTranslation('games');
  const { pieceScale } = useGameLayout();
  return (
    <Entrance style={styles.intermission}>
      {avatars && <TeamAvatars avatars={avatars} size={72 * pieceScale} isOnNight />}
      <AppText
        variant="display"
        color={colors.nightText}
        align="center"
        role="heading"
        aria-level={2}
        style={[styles.title, { fontSize: 30 * pieceScale }]}
      >
        {title}
      </AppText>
      <Prompt text={message} announcement={`${title}\n${message}`} color={colors.gold} />
      <View style={styles.words}>
        {foundWords.map((word, index) => (
          <ClayTile key={index} text={word} height={36 * pieceScale} />
        ))}
      </View>
      {missedWords.length > 0 && (
        <AppText color={colors.nightText} align="center">
          {t('word.missed', { words: missedWords.join(', ') })}
        </AppText>
      )}
    </Entrance>
  );
}

const styles = StyleSheet.create({
  intermission: { alignItems: 'center', gap: spacing.md },
  title: { maxWidth: '100%' },
  words: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm, maxWidth: '100%' },
});
