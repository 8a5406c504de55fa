import { shadeColor } from '../color';
import { drawCircle, drawEllipse, drawGlow, drawStroke } from '../svg';
import { drawFaceShape, drawFeatures, type FeelingName } from './face';
import { drawBeard, HAIR_STYLES, type HeadLayers } from './hair';
import { HEADWEAR } from './headwear';
import { DYES, type Look } from './look';

function drawEar({ skinColor, isFemale, accessory }: Look): string {
  const earring = isFemale && accessory ? drawStroke('M-33 17a5 5 0 1 0 .1 0', DYES.gold, 2.4) : '';
  return (
    drawEllipse(-33, 8, 7.5, 10, skinColor) + drawStroke('M-31 4q-6 0-3 8', shadeColor(skinColor, 0.22), 1.8) + earring
  );
}

const drawHalo = (): string =>
  drawGlow(0, -4, 115, '#fff0b0') + drawCircle(0, -6, 68, '#f6cf62') + drawCircle(0, -6, 62, '#fff0b3');

/** Draws the head and neck, centered on the origin. The `back` layer goes behind the body. */
export function drawHead(look: Look, feeling: FeelingName): Required<HeadLayers> {
  const headwear = look.headwear && HEADWEAR[look.headwear](look);
  const hair = headwear?.coversHair ? undefined : HAIR_STYLES[look.hairStyle](look);
  const isEarVisible = hair && look.hairStyle !== 'wig';
  const front = [
    drawStroke('M-1 30V44', shadeColor(look.skinColor, 0.14), 25),
    drawFaceShape(look),
    drawBeard(look),
    hair?.front,
    isEarVisible ? drawEar(look) : '',
    headwear?.front,
    drawFeatures(look, feeling),
  ];
  return { back: [look.hasHalo ? drawHalo() : '', headwear?.back, hair?.back].join(''), front: front.join('') };
}
