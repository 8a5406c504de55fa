import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { Pulse } from './motion';

interface SkeletonProps {
  /** The height of each block, which should match its content. The blocks grow if `style` grows. */
  height: number;
  count?: number;
  radius?: number;
  /** A `card` has a caption at its foot, and a `row` has one beside a thumbnail. */
  shape?: 'plain' | 'card' | 'row';
  style?: StyleProp<ViewStyle>;
}

function CaptionBars(): ReactElement {
  return (
    <View style={styles.caption}>
      <View style={[styles.bar, styles.titleBar]} />
      <View style={[styles.bar, styles.subtitleBar]} />
    </View>
  );
}

export function Skeleton({
  height,
  count = 1,
  radius = radii.md,
  shape = 'plain',
  style,
}: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const thumbnailSize = height - 2 * spacing.sm;
  return (
    <Pulse accessible role="progressbar" aria-label={t('loading')} style={[styles.skeleton, style]}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.block, shape !== 'plain' && styles[shape], { height, borderRadius: radius }]}>
          {shape === 'row' && <View style={[styles.thumbnail, { width: thumbnailSize, height: thumbnailSize }]} />}
          {shape !== 'plain' && <CaptionBars />}
        </View>
      ))}
    </Pulse>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  block: { flexGrow: 1, flexDirection: 'row', gap: spacing.md, backgroundColor: colors.track },
  card: { alignItems: 'flex-end', padding: spacing.xl },
  row: { alignItems: 'center', padding: spacing.sm },
  thumbnail: { borderRadius: radii.sm, backgroundColor: colors.page },
  caption: { flex: 1, gap: spacing.sm },
  bar: { borderRadius: radii.full, backgroundColor: colors.page },
  titleBar: { width: '62%', height: 14 },
  subtitleBar: { width: '38%', height: 10 },
});
