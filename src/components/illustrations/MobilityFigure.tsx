import type {ComponentType} from 'react';
import {G} from 'react-native-svg';

import type {MobilityType} from '@/domain/profile';

import {PramFigure} from './PramFigure';
import {WalkerFigure} from './WalkerFigure';
import {WheelchairFigure} from './WheelchairFigure';

/** The greatest height of each figure. */
export const FIGURE_HEIGHTS_CM: Record<MobilityType, number> = {
  wheelchair: 128,
  reduced: 150,
  pram: 108,
};

const FIGURES: Record<
  MobilityType,
  {Figure: ComponentType<{widthCm: number}>; minWidthCm: number}
> = {
  wheelchair: {Figure: WheelchairFigure, minWidthCm: 60},
  reduced: {Figure: WalkerFigure, minWidthCm: 52},
  pram: {Figure: PramFigure, minWidthCm: 50},
};

type Props = {
  mobilityType: MobilityType;
  widthCm: number;
  /** The figure's horizontal centre in the parent Svg. */
  centerX?: number;
  /** The floor line in the parent Svg. The figure extends above it. */
  floorY?: number;
};

/** An SVG group in centimetre units, seen from the front and exactly widthCm wide. */
export function MobilityFigure({
  mobilityType,
  widthCm,
  centerX = 0,
  floorY = 0,
}: Props) {
  const {Figure, minWidthCm} = FIGURES[mobilityType];
  // Below minWidthCm the body would be wider than the wheels, so the whole figure shrinks.
  const drawnWidthCm = Math.max(widthCm, minWidthCm);
  return (
    <G
      transform={`translate(${centerX} ${floorY}) scale(${widthCm / drawnWidthCm})`}>
      <Figure widthCm={drawnWidthCm} />
    </G>
  );
}
