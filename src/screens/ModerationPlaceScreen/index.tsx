import {useTranslation} from 'react-i18next';

import {ErrorState} from '@/components/ErrorState';
import {ScreenHeader} from '@/components/ScreenHeader';
import {ScreenLayout} from '@/components/ScreenLayout';
import {Skeleton} from '@/components/Skeleton';
import {SkeletonGroup} from '@/components/SkeletonGroup';
import {usePlaceEvidenceQuery} from '@/hooks/useModerationQueries';
import type {ScreenProps} from '@/navigation/routeParams';

import {EvidenceSections} from './sections/EvidenceSections';

export function ModerationPlaceScreen({route}: ScreenProps<'ModerationPlace'>) {
  const {t} = useTranslation('moderation');
  const query = usePlaceEvidenceQuery(route.params.placeId);

  return (
    <ScreenLayout
      header={<ScreenHeader title={t('review')} />}
      contentClassName="gap-6">
      {query.isPending && (
        <SkeletonGroup className="gap-3">
          <Skeleton className="h-8 w-3/5" />
          <Skeleton className="h-5 w-4/5" />
          <Skeleton className="h-24" radius="tile" />
          <Skeleton className="h-40" radius="tile" />
        </SkeletonGroup>
      )}
      {query.isError && (
        <ErrorState error={query.error} onRetry={() => query.refetch()} />
      )}
      {query.isSuccess && <EvidenceSections evidence={query.data} />}
    </ScreenLayout>
  );
}
