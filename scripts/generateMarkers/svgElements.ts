// Replaces react-native-svg, so that React DOM renders the app's icons as SVG text.
import {createElement} from 'react';

export const Circle = 'circle';
export const Ellipse = 'ellipse';
export const Line = 'line';
export const Path = 'path';
export const Polygon = 'polygon';
export const Polyline = 'polyline';
export const Rect = 'rect';

export function Svg({testID: _testID, ...props}: {testID?: string}) {
  return createElement('svg', props);
}

export default Svg;
