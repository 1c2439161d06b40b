import {useState} from 'react';

import {PlaceUnavailable} from '@/components/place/PlaceUnavailable';
import {usePlaceQuery} from '@/hooks/usePlaceQuery';
import type {ScreenProps} from '@/navigation/routeParams';

import {ReportForm} from './sections/ReportForm';
import {ReportResult} from './sections/ReportResult';

export function ReportIssueScreen({route}: ScreenProps<'ReportIssue'>) {
  const {placeId, photoId, report} = route.params;
  const query = usePlaceQuery(placeId);
  const [queuedReportId, setQueuedReportId] = useState<string | null>(null);
  const place = query.detail ?? query.summary;

  if (queuedReportId) {
    return <ReportResult reportId={queuedReportId} />;
  }
  if (!place) {
    return <PlaceUnavailable query={query} />;
  }
  return (
    <ReportForm
      place={place}
      photos={query.detail?.photos ?? []}
      photoId={report?.photoId ?? photoId ?? null}
      report={report}
      onQueued={setQueuedReportId}
    />
  );
}
