import {useTranslation} from 'react-i18next';

import type {PlaceSummary} from '@/api/generated';
import {EmptyState} from '@/components/EmptyState';
import {CATEGORY_ICONS} from '@/components/place/categoryIcons';
import {ProfilePrompt} from '@/components/place/ProfilePrompt';
import {StaticPlaceMap} from '@/components/place/StaticPlaceMap';
import {NearbyListLayout} from '@/components/visit/NearbyListLayout';
import {PARKING_RADIUS_M} from '@/domain/parkingRanking';
import {useNearbyBays} from '@/hooks/useNearbyBays';
import {useOpenAddPlace} from '@/hooks/useOpenAddPlace';
import {formatDistance} from '@/i18n/format';
import {formatPlaceName} from '@/i18n/placeText';

import {BayRow} from './BayRow';

const MAPPED_BAY_COUNT = 3;

export function BayList({destination}: {destination: PlaceSummary}) {
  const {t, i18n} = useTranslation('visit');
  const list = useNearbyBays(destination);
  const addPlace = useOpenAddPlace(destination);
  const [firstBay] = list.items;
  return (
    <NearbyListLayout
      title={t('parking.title')}
      list={list}
      countText={t(destination.name ? 'parking.countNear' : 'parking.count', {
        count: list.items.length,
        name: formatPlaceName(destination, i18n),
      })}
      orderText={t('parking.order')}
      intro={
        firstBay && (
          <>
            <StaticPlaceMap
              place={destination}
              otherPlaces={list.items
                .slice(0, MAPPED_BAY_COUNT)
                .map(({place}) => place)}
            />
            <ProfilePrompt place={firstBay.place} />
          </>
        )
      }
      renderRow={bay => <BayRow bay={bay} destination={destination} />}
      emptyState={
        <EmptyState
          icon={CATEGORY_ICONS.parking}
          title={t('parking.emptyTitle')}
          message={t('parking.emptyMessage', {
            distance: formatDistance(PARKING_RADIUS_M, t),
          })}
          action={{label: t('parking.add'), onPress: addPlace}}
        />
      }
    />
  );
}
