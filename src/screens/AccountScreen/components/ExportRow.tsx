import {useMutation} from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import {useTranslation} from 'react-i18next';

import {exportAccount} from '@/api/generated';
import {EXPORT_FILE_NAME} from '@/atoms/session';
import {ListRow} from '@/components/ListRow';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useAuthenticatedClient} from '@/hooks/useAuthenticatedClient';
import {useServices} from '@/hooks/useServices';
import {useShowToast} from '@/hooks/useShowToast';
import {describeAuthError} from '@/i18n/describeAuthError';

export function ExportRow() {
  const {t} = useTranslation('account');
  const client = useAuthenticatedClient();
  const {sharing} = useServices();
  const showToast = useShowToast();
  const {isPending, mutate} = useMutation({
    async mutationFn() {
      const {data} = await exportAccount({client});
      await sharing.shareJsonFile(EXPORT_FILE_NAME, data);
    },
    onError: error =>
      showToast({
        kind: 'error',
        title: t('dataExport.failed'),
        message: describeAuthError(error, t),
      }),
  });
  useAnnouncement(isPending ? t('dataExport.pending') : null);

  function startExport() {
    if (!isPending) {
      mutate();
    }
  }

  return (
    <ListRow
      hasDivider
      icon={Download}
      title={t('dataExport.title')}
      subtitle={t(isPending ? 'dataExport.pending' : 'dataExport.hint')}
      trailing={null}
      onPress={startExport}
    />
  );
}
