import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, gradients, radii, spacing } from '../../constants/theme';
import type { Scene } from '../../types/pack';
import { SceneImage } from './SceneImage';

const FADE_HEIGHT = 72;

interface PictureCardProps {
  bookId: string;
  scene: Scene | null;
  /** The height of picture that stays clear however tall the caption grows. */
  minPictureHeight: number;
  /** Shown in the top corner. */
  badge?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A scene with a caption on a dark shade. Set the caption in `colors.nightText`. */
export function PictureCard({
  bookId,
  scene,
  minPictureHeight,
  badge,
  style,
  children,
}: PropsWithChildren<PictureCardProps>): ReactElement {
  return (
    <View style={[styles.card, style]}>
      <View style={[styles.pictureArea, { minHeight: minPictureHeight }]}>
        <SceneImage bookId={bookId} scene={scene} style={StyleSheet.absoluteFill} />
        <LinearGradient colors={gradients.pictureShade} style={styles.fade} />
        {badge}
      </View>
      <View style={styles.caption}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.lg, overflow: 'hidden', backgroundColor: colors.night },
  pictureArea: { flexGrow: 1, alignItems: 'flex-start', padding: spacing.md },
  fade: { position: 'absolute', left: 0, right: 0, bottom: -1, height: FADE_HEIGHT },
  caption: { marginTop: -spacing.lg, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
