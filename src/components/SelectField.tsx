import clsx from 'clsx';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {View} from 'react-native';

import {joinLabels} from '@/i18n/joinLabels';

import {AppPressable} from './AppPressable';
import {AppText} from './AppText';
import {FieldError} from './FieldError';
import {Icon, type IconComponent} from './Icon';

type Props = {
  label: string;
  /** An empty string shows placeholder. */
  value: string;
  placeholder: string;
  icon?: IconComponent;
  errorMessage?: string;
  onPress: () => void;
};

/** Looks like a TextField, and opens a sheet with the options. */
export function SelectField({
  label,
  value,
  placeholder,
  icon,
  errorMessage,
  onPress,
}: Props) {
  return (
    <View className="gap-1.5">
      <AppText aria-hidden size="secondary" weight="semibold">
        {label}
      </AppText>
      <AppPressable
        role="button"
        label={joinLabels(label, value || placeholder)}
        accessibilityHint={errorMessage}
        onPress={onPress}
        className={clsx(
          'min-h-14 flex-row items-center gap-3 rounded-button bg-background px-4 py-3',
          errorMessage
            ? 'border-2 border-notAccessible'
            : 'border border-controlBorder',
        )}>
        {icon && <Icon icon={icon} color="primary" />}
        <AppText color={value ? 'text' : 'textSecondary'} className="flex-1">
          {value || placeholder}
        </AppText>
        <Icon icon={ChevronDown} size={20} color="textSecondary" />
      </AppPressable>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </View>
  );
}
