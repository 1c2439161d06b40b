import {clsx} from 'clsx';
import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {joinLabels} from '@/i18n/joinLabels';
import {useIsLargeText} from '@/theme/useIsLargeText';

type Props = {label: string; value: string; onConfirm: () => void};

export function KnownAnswerRow({label, value, onConfirm}: Props) {
  const {t} = useTranslation('measure');
  const isLargeText = useIsLargeText();
  return (
    <View
      className={clsx(
        'gap-2 py-2',
        !isLargeText && '-mr-1.5 flex-row items-center',
      )}>
      <View accessible className={clsx(!isLargeText && 'flex-1')}>
        <AppText size="caption" color="textSecondary">
          {label}
        </AppText>
        <AppText weight="bold">{value}</AppText>
      </View>
      <Button
        variant="accent"
        size="small"
        icon={Check}
        label={t('known.confirm')}
        accessibilityLabel={joinLabels(t('known.confirm'), label, value)}
        onPress={onConfirm}
      />
    </View>
  );
}
