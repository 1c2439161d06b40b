import {FlashList} from '@shopify/flash-list';
import {useAtomValue} from 'jotai';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {PlaceSummary} from '@/api/generated';
import {isOfflineAtom} from '@/atoms/connectivity';
import {AppText} from '@/components/AppText';
import {ErrorState} from '@/components/ErrorState';
import {Notice} from '@/components/Notice';
import {PlaceListSkeleton} from '@/components/PlaceListSkeleton';
import {ScreenHeader} from '@/components/ScreenHeader';
import {ScreenLayout} from '@/components/ScreenLayout';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import type {NearbyOrigin} from '@/hooks/useNearbyOrigin';
import type {RankedList} from '@/hooks/useRankedPlaces';

import {OriginChips} from './OriginChips';

type Props<Item> = {
  title: string;
  /** Adds the choice between the user's position and the map's centre. */
  origin?: NearbyOrigin;
  list: RankedList<Item>;
  countText: string;
  orderText: string;
  intro?: ReactElement;
  emptyState: ReactElement;
  renderRow: (item: Item) => ReactElement;
};

/** A screen that shows a ranked list, or its loading, empty or error state. */
export function NearbyListLayout<Item extends {place: PlaceSummary}>({
  title,
  origin,
  list: {items, isLoading, error, retry},
  countText,
  orderText,
  intro,
  emptyState,
  renderRow,
}: Props<Item>) {
  const {t} = useTranslation(['visit', 'common']);
  const isOffline = useAtomValue(isOfflineAtom);
  const hasRows = !isLoading && items.length > 0;
  useAnnouncement(hasRows ? countText : null);

  function renderContent() {
    if (isLoading) {
      return <PlaceListSkeleton />;
    }
    if (!hasRows) {
      return error ? <ErrorState error={error} onRetry={retry} /> : emptyState;
    }
    return (
      <FlashList
        // Recycled rows keep their old order in the view tree, which screen readers follow.
        key={origin?.kind}
        data={items}
        keyExtractor={({place}) => place.id}
        renderItem={({item}) => renderRow(item)}
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View className="gap-3 pb-1 pt-2">
            <View className="gap-0.5">
              <AppText role="heading" size="heading" weight="bold">
                {countText}
              </AppText>
              <AppText size="caption" color="textSecondary">
                {orderText}
              </AppText>
            </View>
            {error && (
              <Notice
                isAnnounced
                tone="neutral"
                icon={CloudOff}
                message={t(isOffline ? 'list.offline' : 'list.incomplete')}
                action={
                  isOffline
                    ? undefined
                    : {label: t('common:retry'), onPress: retry}
                }
              />
            )}
            {intro}
          </View>
        }
      />
    );
  }

  return (
    <ScreenLayout
      isScrollable={!hasRows}
      header={
        <>
          <ScreenHeader title={title} />
          {origin && <OriginChips origin={origin} />}
        </>
      }>
      {renderContent()}
    </ScreenLayout>
  );
}

// FlashList takes no classes.
const styles = StyleSheet.create({
  content: {paddingHorizontal: 20, paddingBottom: 20},
});
