import {useTranslation} from 'react-i18next';

import type {PlaceDetail, PlaceSummary} from '@/api/generated';
import {getCategory} from '@/domain/categories';
import {
  createPhoneUrl,
  createWebsiteUrl,
  getWebsiteHost,
} from '@/domain/placeLinks';
import {formatPlaceName} from '@/i18n/placeText';
import {formatShareMessage} from '@/i18n/shareText';

import {useServices} from './useServices';
import {useShowToast} from './useShowToast';

type PlaceActions = {
  openDirections: (place: PlaceSummary) => void;
  sharePlace: (place: PlaceSummary | PlaceDetail) => void;
};

type Contact = {text: string; open: () => void};

function useReportFailure(): (action: Promise<void>, title: string) => void {
  const showToast = useShowToast();
  return (action, title) =>
    action.catch(() => showToast({kind: 'error', title}));
}

export function usePlaceActions(): PlaceActions {
  const {t, i18n} = useTranslation('place');
  const {links, sharing} = useServices();
  const reportFailure = useReportFailure();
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

/** A contact is null when it is missing or cannot be opened. */
export function usePlaceContacts({
  phone,
  website,
}: PlaceDetail): Record<'phone' | 'website', Contact | null> {
  const {t} = useTranslation('place');
  const {links} = useServices();
  const reportFailure = useReportFailure();
  const phoneUrl = phone && createPhoneUrl(phone);
  const websiteUrl = website && createWebsiteUrl(website);
  return {
    phone: phoneUrl
      ? {
          text: phone,
          open: () =>
            reportFailure(
              links.openUrl(phoneUrl),
              t('actionError.call', {phone}),
            ),
        }
      : null,
    website: websiteUrl
      ? {
          text: getWebsiteHost(websiteUrl),
          open: () =>
            reportFailure(links.openUrl(websiteUrl), t('actionError.website')),
        }
      : null,
  };
}
