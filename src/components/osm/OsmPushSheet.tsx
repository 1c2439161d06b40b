import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';

import {osmLinkAtom} from '@/atoms/osmLink';
import {ConfirmationSheet} from '@/components/ConfirmationSheet';
import {Notice} from '@/components/Notice';
import {describeRequestError} from '@/i18n/describeRequestError';

type Props = {
  measurementCount: number;
  isLoading: boolean;
  error: Error | null;
  onConfirm: () => void;
  onClose: () => void;
};

/** Asks before publishing measurements that were saved to Rolvia only. */
export function OsmPushSheet({measurementCount, error, ...sheetProps}: Props) {
  const {t} = useTranslation('osm');
  const name = useAtomValue(osmLinkAtom)?.displayName ?? '';
  return (
    <ConfirmationSheet
      {...sheetProps}
      isVisible
      title={t('push.title', {count: measurementCount})}
      message={t('push.message', {count: measurementCount, name})}
      confirmLabel={t('push.confirm')}>
      {error && (
        <Notice tone="danger" message={describeRequestError(error, t)} />
      )}
    </ConfirmationSheet>
  );
}
