import type { ReactElement } from 'react';
import { useTextScale } from '../../providers/textScaleStore';
import { Icon, type IconName } from './Icon';

/** An icon beside a label. It grows half as much as the text, which needs the width. */
export function InlineIcon({ name, size, color }: { name: IconName; size: number; color: string }): ReactElement {
  const scale = (1 + useTextScale()) / 2;
  return <Icon name={name} size={Math.round(size * scale)} color={color} />;
}
