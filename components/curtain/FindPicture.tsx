import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '../../constants/theme';
import { useServices } from '../../providers/ServicesContext';
import type { Find } from '../../types/reading';
import { PlacePicture } from '../map/PlacePicture';

interface FindPictureProps {
  find: Find;
  iconSize: number;
  style: StyleProp<ViewStyle>;
}

/** A treasure's picture, or a place on its part of the map. */
export function FindPicture({ find: { artId, position }, iconSize, style }: FindPictureProps): ReactElement {
  const { collection } = useServices();
  if (position)
    return <PlacePicture place={{ ...position, artId: artId ?? undefined }} pinSize={iconSize} style={style} />;
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {artId !== null && (
        <Image
          source={collection.getPicture(artId)}
          accessibilityLabel=""
          contentFit="contain"
          style={styles.drawing}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.lapis },
  drawing: { width: '88%', height: '88%' },
});
