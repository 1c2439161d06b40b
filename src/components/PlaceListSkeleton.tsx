import {View} from 'react-native';

import {Skeleton} from './Skeleton';
import {SkeletonGroup} from './SkeletonGroup';

const ROW_COUNT = 5;

/** The loading state of a list of PlaceRow. */
export function PlaceListSkeleton({label}: {label?: string}) {
  return (
    <SkeletonGroup label={label}>
      {Array.from({length: ROW_COUNT}, (_, index) => (
        <View
          key={index}
          className="flex-row items-center gap-3 border-b border-divider py-3.5">
          <View className="flex-1 gap-2">
            <Skeleton className="h-6 w-32" radius="full" />
            <Skeleton className="h-5 w-3/5" />
            <Skeleton className="h-4 w-4/5" />
            <Skeleton className="h-3.5 w-1/2" />
          </View>
          <Skeleton className="h-[84px] w-[84px]" radius="tile" />
        </View>
      ))}
    </SkeletonGroup>
  );
}
