import { colors, memberColors } from '../../constants/theme';
import type { MapJourney } from '../../rules/map/journeys';
import type { PlaceFeature } from '../../types/map';
import type { IconName } from '../ui/Icon';

export const FEATURE_STYLES: Record<PlaceFeature, { icon: IconName; color: string }> = {
  town: { icon: 'home', color: colors.lapis },
  camp: { icon: 'bonfire', color: memberColors.terracotta },
  well: { icon: 'water', color: memberColors.river },
  landmark: { icon: 'star', color: memberColors.violet },
  mountain: { icon: 'triangle', color: memberColors.date },
  valley: { icon: 'leaf', color: memberColors.cedar },
  river: { icon: 'fish', color: memberColors.river },
  sea: { icon: 'boat', color: memberColors.river },
  wilderness: { icon: 'sunny', color: memberColors.ochre },
  land: { icon: 'flag', color: memberColors.cedar },
};

const { pomegranate, lapis, violet, fig, date, terracotta, teal } = memberColors;
const JOURNEY_COLORS = [pomegranate, lapis, violet, fig, date, terracotta, teal];

export const getJourneyColor = (journey: MapJourney): string => JOURNEY_COLORS[journey.index % JOURNEY_COLORS.length];
