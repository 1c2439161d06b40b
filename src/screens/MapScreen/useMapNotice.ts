import {useNavigation} from '@react-navigation/native';
import {atom, useAtom, useAtomValue, useSetAtom} from 'jotai';
import Accessibility from 'lucide-react-native/icons/accessibility';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Ruler from 'lucide-react-native/icons/ruler';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import SquareParking from 'lucide-react-native/icons/square-parking';
import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';

import {isOfflineAtom} from '@/atoms/connectivity';
import {
  fitFilterAtom,
  isFilteredAtom,
  isParkingOnlyAtom,
  resetFiltersAtom,
} from '@/atoms/mapFilter';
import {isDefaultProfileAtom, profileAtom} from '@/atoms/profile';
import type {Notice} from '@/components/Notice';
import {hasParkingProfile} from '@/domain/fit';
import {useOpenAddPlace} from '@/hooks/useOpenAddPlace';
import {useUserLocation} from '@/hooks/useUserLocation';
import {describeRequestError} from '@/i18n/describeRequestError';
import {formatDateTime} from '@/i18n/format';

import type {MapPlaces} from './useMapPlaces';

/** "Only accessible" offers the listed places while fewer accessible ones are in view. */
const MIN_ACCESSIBLE_COUNT = 10;

type NoticeProps = ComponentProps<typeof Notice>;
type NoticeCandidate = NoticeProps & {
  isApplicable: boolean;
  /** A notice with this key can be dismissed until the app restarts. */
  dismissalKey?: string;
};

const dismissedKeysAtom = atom<string[]>([]);

/** Returns the most important notice that applies, since the map has room for one. */
export function useMapNotice(
  mapPlaces: MapPlaces,
  onLocate: () => void,
): NoticeProps | null {
  const {t} = useTranslation(['map', 'common']);
  const navigation = useNavigation();
  const profile = useAtomValue(profileAtom);
  const isDefaultProfile = useAtomValue(isDefaultProfileAtom);
  const isOffline = useAtomValue(isOfflineAtom);
  const isParkingOnly = useAtomValue(isParkingOnlyAtom);
  const isFiltered = useAtomValue(isFilteredAtom);
  const resetFilters = useSetAtom(resetFiltersAtom);
  const [fitFilter, setFitFilter] = useAtom(fitFilterAtom);
  const [dismissedKeys, setDismissedKeys] = useAtom(dismissedKeysAtom);
  const openAddPlace = useOpenAddPlace();
  const {isDenied} = useUserLocation();

  const {
    error,
    fetchedAt,
    isLoading,
    visiblePlaces,
    accessibleCount,
    listedCount,
  } = mapPlaces;
  const openProfile = () => navigation.navigate('Tabs', {screen: 'Profile'});

  const candidates: NoticeCandidate[] = [
    {
      isApplicable: error !== null && !isOffline,
      tone: 'danger',
      title: t('loadFailed'),
      message: describeRequestError(error, t),
      action: {label: t('common:retry'), onPress: mapPlaces.retry},
      ...(fetchedAt !== null && {
        tone: 'warning',
        title: t('refreshFailed'),
        message: t('cacheAge', {time: formatDateTime(fetchedAt, t)}),
      }),
    },
    {
      isApplicable: !mapPlaces.isCovered && visiblePlaces.length === 0,
      tone: 'warning',
      icon: MapPinned,
      title: t('notCovered.title'),
      message: t('notCovered.message'),
      action: {label: t('notCovered.action'), onPress: () => openAddPlace()},
    },
    {
      isApplicable: isParkingOnly && !hasParkingProfile(profile),
      dismissalKey: 'parkingProfile',
      tone: 'primary',
      icon: SquareParking,
      message: t('parkingProfile.message'),
      action: {label: t('parkingProfile.action'), onPress: openProfile},
    },
    {
      isApplicable:
        fitFilter === 'accessible' &&
        accessibleCount < MIN_ACCESSIBLE_COUNT &&
        listedCount > 0,
      dismissalKey: 'listedOffer',
      tone: 'primary',
      icon: Accessibility,
      message: t('listedOffer.message', {count: listedCount}),
      action: {
        label: t('listedOffer.action'),
        onPress: () => setFitFilter('accessibleOrListed'),
      },
    },
    {
      isApplicable:
        isFiltered && visiblePlaces.length === 0 && !isLoading && !error,
      tone: 'primary',
      icon: SlidersHorizontal,
      title: t('noMatches.title'),
      action: {label: t('noMatches.action'), onPress: resetFilters},
    },
    {
      isApplicable: fitFilter === 'accessibleOrListed',
      dismissalKey: 'listedIncluded',
      tone: 'warning',
      icon: Accessibility,
      message: t('listedIncluded.message'),
      action: {
        label: t('listedIncluded.action'),
        onPress: () => setFitFilter('accessible'),
      },
    },
    {
      isApplicable: isDefaultProfile,
      dismissalKey: 'defaultProfile',
      tone: 'warning',
      icon: Ruler,
      message: t('defaultProfile.message', profile),
      action: {label: t('defaultProfile.action'), onPress: openProfile},
    },
    {
      isApplicable: isDenied,
      dismissalKey: 'locationDenied',
      tone: 'primary',
      icon: LocateOff,
      message: t('location.denied'),
      action: {label: t('location.allow'), onPress: onLocate},
    },
  ];

  for (const {isApplicable, dismissalKey, ...notice} of candidates) {
    if (isApplicable && !dismissalKey) {
      return notice;
    }
    if (isApplicable && dismissalKey && !dismissedKeys.includes(dismissalKey)) {
      return {
        ...notice,
        onDismiss: () => setDismissedKeys([...dismissedKeys, dismissalKey]),
      };
    }
  }
  return null;
}
