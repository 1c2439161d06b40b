import clsx from 'clsx';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Toast} from '@/atoms/toast';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {joinLabels} from '@/i18n/joinLabels';
import {useIsLargeText} from '@/theme/useIsLargeText';

import {AppPressable} from './AppPressable';
import {AppText} from './AppText';
import {Icon, type IconComponent} from './Icon';

const ICONS: Record<Toast['kind'], IconComponent> = {
  success: CircleCheck,
  pending: Clock,
  error: CircleAlert,
  info: Info,
};

type Props = {toast: Toast; onDismiss: () => void};

export function ToastContent({toast, onDismiss}: Props) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const {kind, title, message, action} = toast;
  const label = joinLabels(title, message);
  useAnnouncement(joinLabels(label, action?.label));

  return (
    <View className={clsx(!isLargeText && 'flex-row items-center gap-3')}>
      <AppPressable
        role="button"
        label={label}
        accessibilityHint={t('dismissToast')}
        onPress={onDismiss}
        className="shrink grow flex-row items-center gap-3">
        <Icon
          icon={ICONS[kind]}
          color={kind === 'error' ? 'unknownFill' : 'accent'}
        />
        <View className="shrink">
          <AppText size="secondary" weight="semibold" color="textInverse">
            {title}
          </AppText>
          {message ? (
            <AppText size="caption" color="textInverseSecondary">
              {message}
            </AppText>
          ) : null}
        </View>
      </AppPressable>
      {action && (
        <AppPressable
          role="button"
          label={action.label}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
          className="items-end justify-center">
          <AppText size="secondary" weight="bold" color="accent">
            {action.label}
          </AppText>
        </AppPressable>
      )}
    </View>
  );
}
