import type { Family, LocalDate, StreakState } from '../../types/records';
import { getVisibleStreak, hasReadToday, isMeetingDay } from '../streak';

export type StopOutcome = 'alreadyCounted' | 'sceneCounts' | 'dayOff' | 'streakAtRisk' | 'noStreak';

/** What stopping at a scene's end means for the streak on `today`. */
export function getStopOutcome(family: StreakState & Pick<Family, 'sceneCountsForDay'>, today: LocalDate): StopOutcome {
  if (hasReadToday(family, today)) return family.sceneCountsForDay ? 'sceneCounts' : 'alreadyCounted';
  if (!isMeetingDay(family, today)) return 'dayOff';
  return getVisibleStreak(family, today) > 0 ? 'streakAtRisk' : 'noStreak';
}
