import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';

import {queuedActionsAtom} from '@/atoms/actionQueue';
import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {ScreenHeader} from '@/components/ScreenHeader';
import {ScreenLayout} from '@/components/ScreenLayout';

const ICONS = {sent: Check, pending: Clock, failed: TriangleAlert};

export function ReportResult({reportId}: {reportId: string}) {
  const {t} = useTranslation(['report', 'common']);
  const navigation = useNavigation();
  const action = useAtomValue(queuedActionsAtom).find(
    ({payload}) => payload.id === reportId,
  );
  const status = action?.status ?? 'sent';
  return (
    <ScreenLayout
      header={<ScreenHeader leading="close" />}
      actions={<Button label={t('common:done')} onPress={navigation.goBack} />}>
      <EmptyState
        icon={ICONS[status]}
        signColor={status === 'failed' ? 'unknownFill' : 'accent'}
        title={t(`result.${status}.title`)}
        message={t(`result.${status}.message`)}
      />
    </ScreenLayout>
  );
}
