import {Text} from 'react-native-svg';

import {fontFamilies, textSizes} from '@/theme/tokens';

import {CENTER_X} from './canvas';

type Props = {
  text: string;
  color: string;
  x?: number;
  y: number;
  rotationDeg?: number;
};

export function DiagramLabel({
  text,
  color,
  x = CENTER_X,
  y,
  rotationDeg = 0,
}: Props) {
  return (
    <Text
      x={x}
      y={y}
      transform={`rotate(${rotationDeg} ${x} ${y})`}
      textAnchor="middle"
      fontFamily={fontFamilies.bold}
      fontSize={textSizes.caption[0]}
      fill={color}>
      {text}
    </Text>
  );
}
