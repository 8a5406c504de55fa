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
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({ height, count = 1, radius = radii.md, style }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Pulse accessible role="progressbar" aria-label={t('loading')} style={[styles.skeleton, style]}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={{ flexGrow: 1, height, borderRadius: radius, backgroundColor: colors.track }} />
      ))}
    </Pulse>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.md } });
