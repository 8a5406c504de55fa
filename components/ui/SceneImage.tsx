import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import tentPicture from '../../build/app/identity/welcome.webp';
import { colors } from '../../constants/theme';
import { useServices } from '../../providers/ServicesContext';
import type { PictureSource } from '../../types/library';
import type { Scene } from '../../types/pack';

const TENT_FOCUS = [0.5, 0.68] as const;

interface FocusedImageProps {
  /** Null shows Tentlight's own picture. */
  source: PictureSource | null;
  /** The point, in [0, 1], that every crop keeps. */
  focus?: readonly [number, number];
  /** Omit for a decorative picture. */
  alt?: string;
  onLoad?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Fills the box that `style` gives it. It uses no context, so it also works on the external display. */
export function FocusedImage({ source, focus = TENT_FOCUS, alt, onLoad, style }: FocusedImageProps): ReactElement {
  const [focusX, focusY] = source === null ? TENT_FOCUS : focus;
  return (
    <View style={[styles.frame, style]} aria-hidden={!alt}>
      <Image
        source={source ?? tentPicture}
        accessible={Boolean(alt)}
        accessibilityLabel={alt ?? ''}
        contentFit="cover"
        contentPosition={{ left: `${focusX * 100}%`, top: `${focusY * 100}%` }}
        cachePolicy="memory"
        transition={0}
        onLoad={onLoad}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

interface SceneImageProps {
  bookId: string;
  scene: Scene | null;
  /** `small` is for thumbnails, which are decorative. */
  variant?: 'full' | 'small';
  style?: StyleProp<ViewStyle>;
}

export function SceneImage({ bookId, scene, variant = 'full', style }: SceneImageProps): ReactElement {
  const { content } = useServices();
  const source = scene && content.getPicture(bookId, scene.id, variant);
  const alt = source !== null && variant === 'full' ? scene?.alt : undefined;
  return <FocusedImage source={source} focus={scene?.focus} alt={alt} style={style} />;
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden', backgroundColor: colors.lapis } });
