import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Skeleton} from '@/components/Skeleton';
import {SkeletonGroup} from '@/components/SkeletonGroup';

const ROW_COUNT = 3;

/** With hasSummary, the title and the fit are already on screen and are left out. */
export function PlaceSkeleton({hasSummary}: {hasSummary: boolean}) {
  const {t} = useTranslation('place');
  return (
    <SkeletonGroup label={t('loading')} className="gap-4">
      {!hasSummary && (
        <>
          <View className="gap-2">
            <Skeleton className="h-8 w-3/5" />
            <Skeleton className="h-4 w-4/5" />
          </View>
          <Skeleton radius="card" className="h-48" />
        </>
      )}
      <Skeleton className="mt-2.5 h-6 w-2/5" />
      {Array.from({length: ROW_COUNT}, (_value, index) => (
        <View key={index} className="flex-row items-center gap-3">
          <Skeleton radius="tile" className="h-9 w-9" />
          <View className="flex-1 gap-1.5">
            <Skeleton className="h-4 w-3/5" />
            <Skeleton className="h-3 w-2/5" />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}
