import {View} from 'react-native';

import {Skeleton} from '@/components/Skeleton';
import {SkeletonGroup} from '@/components/SkeletonGroup';

export function LinkSkeleton({label}: {label?: string}) {
  return (
    <SkeletonGroup label={label} className="gap-4">
      <Skeleton radius="card" className="h-36" />
      <Skeleton className="h-7 w-3/4" />
      <Skeleton className="h-4 w-full" />
      {[0, 1, 2].map(index => (
        <View key={index} className="flex-row items-center gap-3 pt-2">
          <Skeleton radius="tile" className="h-11 w-11" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-1/2" />
            <Skeleton className="h-3 w-full" />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}
