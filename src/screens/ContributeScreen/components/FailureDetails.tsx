import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {actionQueueAtom} from '@/atoms/actionQueue';
import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {describeRequestFailure} from '@/i18n/describeRequestError';
import type {PendingAction} from '@/offline/queue/pendingAction';

type Props = {action: PendingAction; name: string; onDiscard: () => void};

export function FailureDetails({action, name, onDiscard}: Props) {
  const {t} = useTranslation('contributions');
  const queue = useAtomValue(actionQueueAtom);
  return (
    <View className="-mt-1.5 gap-2">
      {action.lastError && (
        <AppText size="caption">
          {describeRequestFailure(action.lastError, t)}
        </AppText>
      )}
      <ButtonRow>
        <Button
          variant="neutral"
          size="small"
          label={t('actions.discard')}
          accessibilityLabel={t('actions.discardLabel', {name})}
          onPress={onDiscard}
        />
        <Button
          variant="tint"
          size="small"
          label={t('retry', {ns: 'common'})}
          accessibilityLabel={t('actions.retryLabel', {name})}
          onPress={() => queue?.retryAction(action.id)}
        />
      </ButtonRow>
    </View>
  );
}
