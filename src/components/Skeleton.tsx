import clsx from 'clsx';
import {View} from 'react-native';

const RADIUS_CLASSES = {
  badge: 'rounded-badge',
  tile: 'rounded-tile',
  card: 'rounded-card',
  full: 'rounded-full',
};

type Props = {
  /** Sets the size, for example `h-5 w-2/3`. */
  className: string;
  radius?: keyof typeof RADIUS_CLASSES;
};

/** One placeholder shape inside a SkeletonGroup. */
export function Skeleton({className, radius = 'badge'}: Props) {
  return (
    <View
      className={clsx('bg-placeholder', RADIUS_CLASSES[radius], className)}
    />
  );
}
