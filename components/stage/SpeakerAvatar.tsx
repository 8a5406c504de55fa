import { memo, type ReactElement } from 'react';
import { colors } from '../../constants/theme';
import type { Participant } from '../../types/records';
import { Avatar } from '../ui/Avatar';
import { IconBadge } from '../ui/IconBadge';

// Consecutive lines usually have the same reader.
const MemoizedAvatar = memo(Avatar);

/** One reader's avatar, a group icon for several, or a star for none. It is always `size` wide. */
export function SpeakerAvatar({
  readers = [],
  size,
}: {
  readers?: readonly Participant[];
  size: number;
}): ReactElement {
  if (readers.length === 1) return <MemoizedAvatar member={readers[0]} size={size} />;
  const icon = readers.length > 1 ? 'people' : 'sparkles';
  return <IconBadge icon={icon} size={size} color={colors.onAccent} backgroundColor={colors.accent} />;
}
