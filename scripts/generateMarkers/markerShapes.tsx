import Accessibility from 'lucide-react-native/icons/accessibility';
import MapPin from 'lucide-react-native/icons/map-pin';
import type {PropsWithChildren} from 'react';

import type {IconComponent} from '@/components/Icon';
import {FitShape} from '@/components/place/FitShape';
import type {MarkerVariant} from '@/domain/markerImages';
import {defaultColors as colors} from '@/theme/tokens';

// Every shape is drawn in pt around the origin.

type KnownStatus = 'accessible' | 'notAccessible';

function Offset({x, y, children}: PropsWithChildren<{x: number; y: number}>) {
  return <g transform={`translate(${x} ${y})`}>{children}</g>;
}

function Glyph({
  icon: Icon,
  size,
  color,
}: {
  icon: IconComponent;
  size: number;
  color: string;
}) {
  return (
    <Offset x={-size / 2} y={-size / 2}>
      <Icon size={size} color={color} strokeWidth={2.25} />
    </Offset>
  );
}

function Label({text, size}: {text: string; size: number}) {
  return (
    <text
      y={size * 0.355}
      fontSize={size}
      textAnchor="middle"
      fill={colors.text}>
      {text}
    </text>
  );
}

function StatusShape({
  status,
  radius,
  fill,
}: {
  status: KnownStatus;
  radius: number;
  fill: string;
}) {
  return (
    <rect
      x={-radius}
      y={-radius}
      width={2 * radius}
      height={2 * radius}
      rx={status === 'accessible' ? radius : radius * 0.55}
      fill={fill}
    />
  );
}

function FitBadge({status}: {status: KnownStatus}) {
  return (
    <Offset x={15} y={-15}>
      <StatusShape status={status} radius={7.5} fill={colors.background} />
      <Offset x={-7} y={-7}>
        <FitShape status={status} size={14} colors={colors} />
      </Offset>
    </Offset>
  );
}

function KnownMarker({
  status,
  icon,
}: {
  status: KnownStatus;
  icon: IconComponent;
}) {
  return (
    <>
      <g filter="url(#shadow)">
        <StatusShape status={status} radius={17} fill={colors.background} />
      </g>
      <StatusShape status={status} radius={15} fill={colors[status]} />
      <Glyph icon={icon} size={17} color={colors.textInverse} />
      <FitBadge status={status} />
    </>
  );
}

function UnknownMarker({
  icon,
  scale,
  children: badge,
}: PropsWithChildren<{icon: IconComponent; scale: number}>) {
  return (
    <g transform={`scale(${scale})`}>
      <g filter="url(#shadow)">
        <rect
          x={-14.5}
          y={-14.5}
          width={29}
          height={29}
          rx={7}
          transform="rotate(45)"
          fill={colors.unknownFill}
          stroke={colors.unknown}
        />
      </g>
      <Glyph icon={icon} size={16} color={colors.text} />
      <Offset x={13.5} y={-13.5}>
        <circle r={7.5} fill={colors.background} stroke={colors.unknown} />
        {badge}
      </Offset>
    </g>
  );
}

export function PlaceMarker({
  variant,
  icon,
}: {
  variant: MarkerVariant;
  icon: IconComponent;
}) {
  return {
    accessible: <KnownMarker status="accessible" icon={icon} />,
    not_accessible: <KnownMarker status="notAccessible" icon={icon} />,
    unknown: (
      <UnknownMarker icon={icon} scale={0.8}>
        <Label text="?" size={11.5} />
      </UnknownMarker>
    ),
    listed: (
      <UnknownMarker icon={icon} scale={1}>
        <Glyph icon={Accessibility} size={11} color={colors.text} />
      </UnknownMarker>
    ),
    warning: (
      <UnknownMarker icon={icon} scale={1}>
        <Label text="!" size={11.5} />
      </UnknownMarker>
    ),
  }[variant];
}

export function ClusterMarker({
  count,
  hasAccessiblePlace,
}: {
  count: number;
  hasAccessiblePlace: boolean;
}) {
  const text = count < 10 ? `${count}` : `${count}+`;
  return (
    <>
      <circle
        r={count < 10 ? 15 : 19.5}
        fill={colors.background}
        stroke={colors.controlBorder}
        filter="url(#shadow)"
      />
      <Label text={text} size={count < 100 ? 13.5 : 12} />
      {hasAccessiblePlace && (
        <Offset x={count < 10 ? -2 : 1} y={count < 10 ? 2 : -1}>
          <FitBadge status="accessible" />
        </Offset>
      )}
    </>
  );
}

export function PinMarker() {
  return (
    <>
      <circle
        r={16}
        fill={colors.primary}
        stroke={colors.background}
        strokeWidth={2}
        filter="url(#shadow)"
      />
      <Glyph icon={MapPin} size={18} color={colors.textInverse} />
    </>
  );
}

export function RoutePointMarker() {
  return (
    <circle
      r={7.5}
      fill={colors.background}
      stroke={colors.text}
      strokeWidth={4}
      filter="url(#shadow)"
    />
  );
}
