import {FlashList} from '@shopify/flash-list';
import clsx from 'clsx';
import {useAtom, useAtomValue} from 'jotai';
import MapIcon from 'lucide-react-native/icons/map';
import {type ReactNode, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';

import {isOfflineAtom} from '@/atoms/connectivity';
import {sortOrderAtom} from '@/atoms/mapFilter';
import {AppText} from '@/components/AppText';
import {overlayStyles} from '@/components/map/overlayStyles';
import {Notice} from '@/components/Notice';
import {PlaceRow} from '@/components/place/PlaceRow';
import {ToastAnchor} from '@/components/ToastAnchor';
import type {Viewport} from '@/domain/camera';
import {containsPoint} from '@/domain/geometry';
import {sortPlaces} from '@/domain/placeFilter';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useInitialFocus} from '@/hooks/useInitialFocus';
import {useOpenPlaceDetail} from '@/hooks/useOpenPlaceDetail';
import {useUserLocation} from '@/hooks/useUserLocation';
import {useIsCompactHeight} from '@/theme/useIsCompactHeight';
import {useIsLandscape} from '@/theme/useIsLandscape';
import {useIsLargeText} from '@/theme/useIsLargeText';

import {EmptyPlaceList} from '../components/EmptyPlaceList';
import {SortButton} from '../components/SortButton';
import {ViewToggleButton} from '../components/ViewToggleButton';
import type {MapPlaces} from '../useMapPlaces';

type Props = {
  mapPlaces: MapPlaces;
  viewport: Viewport | null;
  offlineNotice: ReactNode;
  onZoomOut: () => void;
  onShowMap: () => void;
};

export function PlaceListSection({
  mapPlaces,
  viewport,
  offlineNotice,
  onZoomOut,
  onShowMap,
}: Props) {
  const {t} = useTranslation(['map', 'common']);
  const [sortOrder, setSortOrder] = useAtom(sortOrderAtom);
  const isOffline = useAtomValue(isOfflineAtom);
  const {position, getDistanceM} = useUserLocation();
  const isLargeText = useIsLargeText();
  const isCompactHeight = useIsCompactHeight();
  const isLandscape = useIsLandscape();
  const titleRef = useInitialFocus();
  const openPlaceDetail = useOpenPlaceDetail();
  const {visiblePlaces, isLoading, isTruncated, error, retry} = mapPlaces;

  const isUserInView =
    position && viewport && containsPoint(viewport.bbox, position);
  const origin = isUserInView ? position : viewport?.center;
  const sortedPlaces = useMemo(
    () => (origin ? sortPlaces(visiblePlaces, sortOrder, origin) : []),
    [visiblePlaces, sortOrder, origin],
  );

  const hasPlaces = sortedPlaces.length > 0;
  const title = t('list.title', {count: sortedPlaces.length});
  useAnnouncement(hasPlaces && !isLoading ? title : null);

  const titleRow = (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <AppText
        ref={titleRef}
        role="heading"
        size={isLargeText ? 'secondary' : 'heading'}
        weight="bold"
        className="shrink">
        {title}
      </AppText>
      <SortButton order={sortOrder} onChange={setSortOrder} />
    </View>
  );
  const listHeader = (
    <>
      {offlineNotice}
      {isCompactHeight && titleRow}
      {isTruncated && (
        <AppText size="caption" color="textSecondary">
          {t('truncated')}
        </AppText>
      )}
      {error && !isOffline && (
        <Notice
          tone="danger"
          message={t('list.incomplete')}
          action={{label: t('common:retry'), onPress: retry}}
        />
      )}
    </>
  );

  return (
    <View className="flex-1">
      {hasPlaces && !isCompactHeight && (
        <View className="px-5">{titleRow}</View>
      )}
      {hasPlaces ? (
        <FlashList
          // Recycled rows keep their old order in the view tree, which screen readers follow.
          key={sortOrder}
          data={sortedPlaces}
          keyExtractor={({place}) => place.id}
          renderItem={({item: {place}}) => (
            <PlaceRow
              place={place}
              distanceM={isUserInView ? getDistanceM(place) : undefined}
              onPress={openPlaceDetail}
            />
          )}
          ListHeaderComponent={listHeader}
          // By default FlashList scrolls after the first visible row when a filter changes.
          maintainVisibleContentPosition={{disabled: true}}
          contentContainerStyle={styles.content}
        />
      ) : (
        <ScrollView contentContainerClassName="grow px-5 pb-24">
          {offlineNotice}
          <EmptyPlaceList mapPlaces={mapPlaces} onZoomOut={onZoomOut} />
        </ScrollView>
      )}
      <ToastAnchor
        className={clsx(
          'absolute inset-x-0 bottom-0',
          isLandscape ? 'items-end p-3' : 'items-center pb-6',
        )}
        style={overlayStyles.container}>
        <ViewToggleButton
          icon={MapIcon}
          label={t('controls.map')}
          onPress={onShowMap}
        />
      </ToastAnchor>
    </View>
  );
}

// FlashList takes no classes. The bottom padding clears the floating button.
const styles = StyleSheet.create({
  content: {paddingHorizontal: 20, paddingBottom: 96},
});
