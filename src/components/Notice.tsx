import clsx from 'clsx';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useAnnouncement} from '@/hooks/useAnnouncement';
import {joinLabels} from '@/i18n/joinLabels';
import {type Tone, tones} from '@/theme/tones';
import {useIsLargeText} from '@/theme/useIsLargeText';
import {useShadowStyle} from '@/theme/useShadowStyle';

import {AppText} from './AppText';
import {Button, type ButtonAction} from './Button';
import {Icon, type IconComponent} from './Icon';
import {IconButton} from './IconButton';

const DEFAULT_ICONS: Record<Tone, IconComponent> = {
  neutral: Info,
  primary: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

type Props = {
  tone: Tone;
  title?: string;
  message?: string;
  icon?: IconComponent;
  action?: ButtonAction;
  onDismiss?: () => void;
  /** Defaults to true for the `danger` tone. */
  isAnnounced?: boolean;
  /** Adds a shadow, for a notice over the map. */
  isFloating?: boolean;
  className?: string;
};

export function Notice({
  tone,
  title,
  message,
  icon = DEFAULT_ICONS[tone],
  action,
  onDismiss,
  isAnnounced = tone === 'danger',
  isFloating = false,
  className,
}: Props) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const shadowStyle = useShadowStyle('floating');
  const {color} = tones[tone];
  useAnnouncement(isAnnounced ? joinLabels(title, message) : null);

  return (
    <View
      className={clsx(
        'flex-row items-start gap-3 rounded-button p-3',
        tones[tone].className,
        className,
      )}
      style={isFloating ? shadowStyle : undefined}>
      {!isLargeText && <Icon icon={icon} color={color} />}
      <View className="flex-1">
        <View accessible className="gap-0.5">
          {title ? (
            <AppText weight="bold" color={color}>
              {title}
            </AppText>
          ) : null}
          {message ? <AppText size="secondary">{message}</AppText> : null}
        </View>
        {action && (
          <Button {...action} variant="text" className="-mb-2 self-start" />
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon={X}
          label={t('close')}
          color={color}
          onPress={onDismiss}
          className="-m-2.5"
        />
      )}
    </View>
  );
}
