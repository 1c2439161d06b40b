import {FlashList} from '@shopify/flash-list';
import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {EmptyState} from '@/components/EmptyState';
import {ErrorState} from '@/components/ErrorState';
import {PlaceListSkeleton} from '@/components/PlaceListSkeleton';

type Props<Item> = {
  name: 'reports' | 'history';
  query: UseInfiniteQueryResult;
  items: readonly Item[];
  renderItem: (item: Item) => ReactNode;
};

export function PagedList<Item extends {id: string}>({
  name,
  query,
  items,
  renderItem,
}: Props<Item>) {
  const {t} = useTranslation('moderation');

  if (items.length > 0 && !query.isError) {
    return (
      <FlashList
        data={items}
        keyExtractor={item => item.id}
        renderItem={({item}) => (
          <View className="px-5">{renderItem(item)}</View>
        )}
        onEndReached={() =>
          query.hasNextPage && query.fetchNextPage({cancelRefetch: false})
        }
      />
    );
  }
  return (
    <ScrollView contentContainerClassName="grow px-5">
      {query.isPending && <PlaceListSkeleton />}
      {query.isError && (
        <ErrorState error={query.error} onRetry={() => query.refetch()} />
      )}
      {query.isSuccess && (
        <EmptyState
          icon={ShieldCheck}
          title={t(`empty.${name}.title`)}
          message={t(`empty.${name}.message`)}
          action={{
            label: t('empty.refresh'),
            icon: RotateCw,
            onPress: () => query.refetch(),
          }}
        />
      )}
    </ScrollView>
  );
}
