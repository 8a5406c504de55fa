import type { ReactElement } from 'react';
import type { TeamLabel } from '../../hooks/useGameLabels';
import { AvatarStack } from '../ui/Avatar';

const MAX_AVATAR_COUNT = 8;
const MAX_FULL_SIZE_COUNT = 5;

interface TeamAvatarsProps {
  avatars: TeamLabel['avatars'];
  size: number;
  isOnNight?: boolean;
}

/** Shrinks to fit a whole family. It shows no overflow count, which would read as a score. */
export function TeamAvatars({ avatars, size, isOnNight }: TeamAvatarsProps): ReactElement {
  const shownAvatars = avatars.slice(0, MAX_AVATAR_COUNT);
  const scale = Math.min(1, MAX_FULL_SIZE_COUNT / shownAvatars.length);
  return <AvatarStack members={shownAvatars} maxCount={MAX_AVATAR_COUNT} size={size * scale} isOnNight={isOnNight} />;
}
