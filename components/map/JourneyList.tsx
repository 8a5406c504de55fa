import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { useBookTitleLookup } from '../../hooks/useBookTitle';
import type { MapJourney } from '../../rules/map/journeys';
import { countFoundPlaces } from '../../rules/map/places';
import { AppText } from '../ui/AppText';
import { IconBadge } from '../ui/IconBadge';
import { Row } from '../ui/Row';
import { getJourneyColor } from './mapStyle';

export function JourneyList({
  journeys,
  onSelect,
}: {
  journeys: MapJourney[];
  onSelect: (journey: MapJourney) => void;
}): ReactElement {
  const { t } = useTranslation('map');
  const getBookTitle = useBookTitleLookup();
  return (
    <ScrollView>
      <AppText color={colors.secondaryText} style={styles.hint}>
        {t('journeys.hint')}
      </AppText>
      {journeys.map((journey) => (
        <Row
          key={journey.id}
          title={journey.title}
          subtitle={t('journeys.progress', {
            book: getBookTitle(journey.bookIds[0]),
            found: countFoundPlaces(journey.stops),
            total: journey.stops.length,
          })}
          leading={<IconBadge icon="footsteps" color={colors.onAccent} backgroundColor={getJourneyColor(journey)} />}
          onPress={() => onSelect(journey)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: spacing.lg } });
