import {ErrorState} from '@/components/ErrorState';
import {ScreenHeader} from '@/components/ScreenHeader';
import {ScreenLayout} from '@/components/ScreenLayout';
import type {PlaceQuery} from '@/hooks/usePlaceQuery';

import {PlaceNotFoundState} from './PlaceNotFoundState';
import {PlaceSkeleton} from './PlaceSkeleton';

/** The screen for a place that is loading, failed to load or no longer exists. */
export function PlaceUnavailable({query}: {query: PlaceQuery}) {
  function renderContent() {
    if (query.isNotFound) {
      return <PlaceNotFoundState />;
    }
    return query.error ? (
      <ErrorState error={query.error} onRetry={query.refetch} />
    ) : (
      <PlaceSkeleton hasSummary={false} />
    );
  }

  return (
    <ScreenLayout header={<ScreenHeader />}>{renderContent()}</ScreenLayout>
  );
}
