import type { ReactElement } from 'react';
import { colors } from '../../constants/theme';
import { LINE_HEIGHT_RATIO } from '../../rules/stage/textFit';
import { AppText, type AppTextProps } from '../ui/AppText';
import { useTvMetrics } from './TvSurface';

interface TvTextProps extends AppTextProps {
  /** In pixels at 1080p: at least 24. */
  fontSize: number;
}

export function TvText({ fontSize, color = colors.nightText, style, ...textProps }: TvTextProps): ReactElement {
  const { scale } = useTvMetrics();
  return (
    <AppText
      {...textProps}
      color={color}
      fixedScale={scale}
      style={[{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO, minWidth: 0, maxWidth: '100%' }, style]}
    />
  );
}
