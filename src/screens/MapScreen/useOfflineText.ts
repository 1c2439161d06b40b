import {useTranslation} from 'react-i18next';

import {formatDateTime} from '@/i18n/format';

export function useOfflineText(fetchedAt: number | null) {
  const {t} = useTranslation('map');
  return {
    title: t('offline.title'),
    message:
      fetchedAt === null
        ? t('offline.withoutPlaces')
        : t('cacheAge', {time: formatDateTime(fetchedAt, t)}),
  };
}
