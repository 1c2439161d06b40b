import {useTranslation} from 'react-i18next';

import type {PlaceDetail, PlaceSummary} from '@/api/generated';
import {getCategory} from '@/domain/categories';
import {formatPlaceName} from '@/i18n/placeText';
import {formatShareMessage} from '@/i18n/shareText';

import {useServices} from './useServices';
import {useShowToast} from './useShowToast';

type PlaceActions = {
  openDirections: (place: PlaceSummary) => void;
  sharePlace: (place: PlaceSummary | PlaceDetail) => void;
};

export function usePlaceActions(): PlaceActions {
  const {t, i18n} = useTranslation('place');
  const {links, sharing} = useServices();
  const showToast = useShowToast();

  function reportFailure(action: Promise<void>, title: string): void {
    action.catch(() => showToast({kind: 'error', title}));
  }

  return {
    openDirections({lat, lng, categoryId}) {
      const travelMode = getCategory(categoryId).isParking
        ? 'driving'
        : 'walking';
      reportFailure(
        links.openDirections({lat, lng}, travelMode),
        t('actionError.directions'),
      );
    },
    sharePlace(place) {
      const content = {
        title: formatPlaceName(place, i18n),
        message: formatShareMessage(place, i18n),
      };
      reportFailure(sharing.shareText(content), t('actionError.share'));
    },
  };
}
