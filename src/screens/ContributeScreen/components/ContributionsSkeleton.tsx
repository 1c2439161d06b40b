import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Skeleton} from '@/components/Skeleton';
import {SkeletonGroup} from '@/components/SkeletonGroup';

export function ContributionsSkeleton() {
  const {t} = useTranslation('contributions');
  return (
    <SkeletonGroup label={t('loading')} className="px-5">
      {[0, 1, 2, 3].map(index => (
        <View key={index} className="flex-row items-center gap-3 py-4">
          <Skeleton radius="tile" className="h-11 w-11" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-2/5" />
            <Skeleton className="h-3 w-3/4" />
            <Skeleton className="h-3 w-1/3" />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}
