import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MapScreen } from '../../../components/map/MapScreen';

export default function MapRoute(): ReactElement {
  const { placeId } = useLocalSearchParams<{ placeId?: string }>();
  return <MapScreen placeId={placeId} />;
}
