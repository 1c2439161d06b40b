import type {GeometryRange, Route} from '@/api/generated';
import type {MapPolyline} from '@/services/mapView';
import type {ColorName, ThemeColors} from '@/theme/tokens';

type Stroke = Pick<MapPolyline, 'widthPt' | 'dashPattern'> & {color: ColorName};

/** From bottom to top. Each style has its own pattern: solid, dotted or striped. */
const LINE_STYLES = {
  route: [
    {color: 'background', widthPt: 10},
    {color: 'primary', widthPt: 6},
  ],
  warning: [
    {color: 'unknown', widthPt: 8},
    {color: 'unknownFill', widthPt: 4, dashPattern: [4, 4]},
  ],
  problem: [
    {color: 'background', widthPt: 14},
    {color: 'notAccessible', widthPt: 11, dashPattern: [7, 3]},
  ],
} satisfies Record<string, Stroke[]>;

export function createRouteLines(
  {geometry, warnings, problemSegments}: Route,
  colors: ThemeColors,
): MapPolyline[] {
  function createLines(
    styleName: keyof typeof LINE_STYLES,
    ranges: GeometryRange[],
  ): MapPolyline[] {
    return LINE_STYLES[styleName].flatMap((stroke: Stroke) =>
      ranges.map(({startIndex, endIndex}, index) => ({
        ...stroke,
        id: `${styleName}-${stroke.color}-${index}`,
        points: geometry.slice(startIndex, endIndex + 1),
        color: colors[stroke.color],
      })),
    );
  }

  const stretchWarnings = warnings.filter(
    ({isBlocking, lengthM}) => !isBlocking && lengthM > 0,
  );
  return [
    ...createLines('route', [{startIndex: 0, endIndex: geometry.length - 1}]),
    ...createLines('warning', stretchWarnings),
    ...createLines('problem', problemSegments),
  ];
}
