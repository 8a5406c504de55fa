import type { TFunction } from 'i18next';
import { colors, getMemberColor } from '../../constants/theme';
import type { Participant } from '../../types/records';
import type { StageLine } from '../../types/stage';

type Translate = TFunction<'stage'>;

export function formatNames(t: Translate, [first = '', ...others]: readonly string[]): string {
  if (others.length === 0) return first;
  return others.length === 1
    ? t('pair', { first, second: others[0] })
    : t('moreNames', { first, count: others.length });
}

export function formatParticipants(t: Translate, participants: readonly Participant[]): string {
  return formatNames(
    t,
    participants.map(({ name }) => name),
  );
}

/** Names every reader of a joint line, because each of them has to speak. */
export function formatReaders(t: Translate, { kind, readers }: StageLine): string {
  if (kind === 'everyone') return t('everyone');
  return readers.length > 2 ? readers.map(({ name }) => name).join(', ') : formatParticipants(t, readers);
}

/** "Mom, Narrator", or the curtain when there is no `line`. */
export function formatSpeaker(t: Translate, line: StageLine | undefined): string {
  if (!line) return t('curtain');
  const reader = formatReaders(t, line);
  return line.roleNames.length > 0 ? t('upNextSpeaker', { reader, role: formatNames(t, line.roleNames) }) : reader;
}

export function getLineColor({ readers }: StageLine): string {
  return readers.length === 1 ? getMemberColor(readers[0].color) : colors.accent;
}
