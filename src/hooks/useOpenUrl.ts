import {useTranslation} from 'react-i18next';

import {useServices} from './useServices';
import {useShowToast} from './useShowToast';

/** Returns a function that opens url in another app, and shows a toast when none handles it. */
export function useOpenUrl(): (url: string) => Promise<void> {
  const {t} = useTranslation('errors');
  const {links} = useServices();
  const showToast = useShowToast();
  return url =>
    links
      .openUrl(url)
      .catch(() => showToast({kind: 'error', title: t('linkFailed')}));
}
