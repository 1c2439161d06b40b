import type {OpenReport} from '@/api/generated';
import {useOpenReportsQuery} from '@/hooks/useModerationQueries';

import {PagedList} from '../components/PagedList';
import {
  ReportedPlaceRow,
  type ReportGroup,
} from '../components/ReportedPlaceRow';

function groupByPlace(reports: readonly OpenReport[]): ReportGroup[] {
  const groups = new Map<string, ReportGroup>();
  for (const report of reports) {
    const group = groups.get(report.placeId);
    if (group) {
      group.reports.push(report);
    } else {
      groups.set(report.placeId, {id: report.placeId, reports: [report]});
    }
  }
  return [...groups.values()];
}

export function OpenReportsSection({
  onOpenPlace,
}: {
  onOpenPlace: (placeId: string) => void;
}) {
  const query = useOpenReportsQuery();
  return (
    <PagedList
      name="reports"
      query={query}
      items={groupByPlace(query.data ?? [])}
      renderItem={group => (
        <ReportedPlaceRow group={group} onPress={() => onOpenPlace(group.id)} />
      )}
    />
  );
}
