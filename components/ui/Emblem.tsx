import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { emblemPaths } from '../../build/app/emblemPaths';
import type { EmblemId } from '../../constants/emblems';

interface EmblemProps {
  id: EmblemId;
  size: number;
  color: string;
}

export function Emblem({ id, size, color }: EmblemProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 512 512" aria-hidden>
      <Path d={emblemPaths[id]} fill={color} />
    </Svg>
  );
}
