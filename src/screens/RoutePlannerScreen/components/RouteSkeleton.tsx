import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Skeleton} from '@/components/Skeleton';
import {SkeletonGroup} from '@/components/SkeletonGroup';

export function RouteSkeleton({label}: {label: string}) {
  return (
    <View className="gap-3">
      <AppText aria-hidden size="subtitle" weight="bold">
        {label}
      </AppText>
      <SkeletonGroup label={label} className="gap-4">
        <Skeleton className="h-4 w-1/2" />
        {[0, 1].map(rowIndex => (
          <View key={rowIndex} className="flex-row items-center gap-3">
            <Skeleton radius="tile" className="h-9 w-9" />
            <View className="flex-1 gap-1.5">
              <Skeleton className="h-4 w-2/3" />
              <Skeleton className="h-3 w-1/3" />
            </View>
          </View>
        ))}
        <Skeleton radius="tile" className="h-12 w-full" />
      </SkeletonGroup>
    </View>
  );
}
