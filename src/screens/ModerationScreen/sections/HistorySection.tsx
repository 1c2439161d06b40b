import type {ModerationActionRead} from '@/api/generated';
import {ModerationActionRow} from '@/components/moderation/ModerationActionRow';
import {useModerationActionsQuery} from '@/hooks/useModerationQueries';

import {PagedList} from '../components/PagedList';

export function HistorySection({
  onOpenPlace,
}: {
  onOpenPlace: (placeId: string) => void;
}) {
  const query = useModerationActionsQuery();

  function renderAction(action: ModerationActionRead) {
    const {place} = action;
    return (
      <ModerationActionRow
        action={action}
        onPress={place ? () => onOpenPlace(place.id) : undefined}
      />
    );
  }

  return (
    <PagedList
      name="history"
      query={query}
      items={query.data ?? []}
      renderItem={renderAction}
    />
  );
}
