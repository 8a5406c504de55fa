import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../../constants/theme';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useLayout } from '../../hooks/useLayout';
import type { MapData } from '../../hooks/useMapData';
import { useMapSelection } from '../../hooks/useMapSelection';
import type { MapJourney } from '../../rules/map/journeys';
import type { Size } from '../../types/size';
import { Button } from '../ui/Button';
import { COMPOSITED_LAYER_STYLE } from '../ui/compositing';
import { BookFilter } from './BookFilter';
import { JourneyList } from './JourneyList';
import { MapCanvas } from './MapCanvas';
import { MapPanel } from './MapPanel';
import { FoundPlaceCard, LockedPlaceCard } from './PlaceCard';
import { PlaceList } from './PlaceList';

const FILTER_HEIGHT = sizes.touchTarget + 2 * spacing.sm;
const MIN_SIDE_PANEL_WIDTH = 360;
const BOTTOM_PANEL_HEIGHT_RATIO = 0.55;

export function MapExplorer({
  data,
  viewport,
  placeId,
}: {
  data: MapData;
  viewport: Size;
  placeId?: string;
}): ReactElement {
  const { t } = useTranslation('map');
  const insets = useSafeAreaInsets();
  const { isTwoPane, textScale } = useLayout();
  const [openList, setOpenList] = useState<'list' | 'journeys'>();
  const selection = useMapSelection(data, placeId);
  const { place, bookId, journey, visiblePlaces, selectPlace } = selection;

  const hasPanel = Boolean(place ?? openList);
  const sidePanelWidth = Math.max(
    MIN_SIDE_PANEL_WIDTH,
    Math.min(MIN_SIDE_PANEL_WIDTH * textScale, viewport.width * 0.45),
  );
  const bottomPanelHeight = viewport.height * BOTTOM_PANEL_HEIGHT_RATIO;
  const area = useMemo(
    () => ({
      left: insets.left,
      top: insets.top + FILTER_HEIGHT,
      right: viewport.width - insets.right - (hasPanel && isTwoPane ? sidePanelWidth + spacing.md : 0),
      bottom: viewport.height - (hasPanel && !isTwoPane ? bottomPanelHeight + spacing.md : 0),
    }),
    [insets, viewport, hasPanel, isTwoPane, sidePanelWidth, bottomPanelHeight],
  );

  // Closing a card that was opened from the list returns to the list.
  const closePanel = (): void => (place ? selectPlace(undefined) : setOpenList(undefined));
  useHardwareBack(hasPanel ? closePanel : undefined);

  function showJourney(selectedJourney: MapJourney): void {
    setOpenList(undefined);
    selection.selectJourney(selectedJourney);
  }

  function renderPanelContent(): ReactElement {
    if (place?.unlock) return <FoundPlaceCard key={place.id} place={place} members={data.members} />;
    if (place) return <LockedPlaceCard place={place} preferredBookId={bookId} />;
    if (openList === 'journeys') return <JourneyList journeys={data.journeys} onSelect={showJourney} />;
    return <PlaceList places={visiblePlaces} bookId={bookId} onSelect={selectPlace} />;
  }

  function getPanelLabel(): string {
    if (place) return place.unlock ? place.name : t('pin.locked');
    return t(openList === 'journeys' ? 'journeys.title' : 'list.title');
  }

  // The controls come before the canvas, so that a screen reader reaches the list before the pins.
  return (
    <>
      <View style={[styles.controls, { left: insets.left, right: insets.right }]}>
        <View style={[styles.filterBar, { paddingTop: insets.top }]}>
          <BookFilter
            places={data.places}
            bookId={bookId}
            journey={journey}
            onSelectBook={selection.selectBook}
            onSelectJourney={showJourney}
          />
        </View>
        {hasPanel && (
          <MapPanel
            label={getPanelLabel()}
            hasHeading={!place}
            onClose={closePanel}
            style={[
              styles.panel,
              isTwoPane ? [styles.sidePanel, { width: sidePanelWidth }] : place && { maxHeight: bottomPanelHeight },
            ]}
          >
            {renderPanelContent()}
          </MapPanel>
        )}
        {/* Stays mounted, so that the focus can return to it. */}
        <View style={[styles.listButtons, hasPanel && styles.hidden]}>
          <Button variant="secondary" icon="list" label={t('list.open')} onPress={() => setOpenList('list')} />
          <Button
            variant="secondary"
            icon="footsteps"
            label={t('journeys.title')}
            onPress={() => setOpenList('journeys')}
          />
        </View>
      </View>
      <MapCanvas
        viewport={viewport}
        area={area}
        isCovered={hasPanel && !place && !isTwoPane}
        target={selection.target}
        places={visiblePlaces}
        journeys={selection.visibleJourneys}
        selectedPlaceId={place?.id}
        selectedJourney={journey}
        latestPlaceId={data.latestPlaceId}
        onPressMarker={selection.pressMarker}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    zIndex: 1,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  filterBar: {
    backgroundColor: colors.page,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    ...COMPOSITED_LAYER_STYLE,
  },
  panel: { margin: spacing.md },
  sidePanel: { alignSelf: 'flex-end' },
  hidden: { display: 'none' },
  listButtons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    margin: spacing.md,
    marginRight: sizes.touchTarget + spacing.xl,
    pointerEvents: 'box-none',
    ...COMPOSITED_LAYER_STYLE,
  },
});
