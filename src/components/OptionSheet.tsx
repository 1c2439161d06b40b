import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import {View} from 'react-native';

import {joinLabels} from '@/i18n/joinLabels';

import {AppPressable} from './AppPressable';
import {BottomSheet} from './BottomSheet';
import {Icon, type IconComponent} from './Icon';
import {ROW_CLASSES, RowContent} from './RowContent';

type SheetOption<Value> = {
  value: Value;
  label: string;
  description?: string;
  icon?: IconComponent;
  isDestructive?: boolean;
  isDisabled?: boolean;
};

type Props<Value> = {
  isVisible: boolean;
  title: string;
  options: readonly SheetOption<Value>[];
  /** The selected value, or null for none. Omit it for a list of actions. */
  value?: Value | null;
  /** Called after onClose. */
  onSelect: (value: Value) => void;
  onClose: () => void;
};

export function OptionSheet<Value>({
  options,
  value,
  onSelect,
  ...sheetProps
}: Props<Value>) {
  const isRadioGroup = value !== undefined;
  return (
    <BottomSheet {...sheetProps}>
      <View role={isRadioGroup ? 'radiogroup' : undefined}>
        {options.map((option, index) => {
          const isSelected = option.value === value;
          const color = isSelected ? 'primary' : 'text';
          return (
            <AppPressable
              key={index}
              role={isRadioGroup ? 'radio' : 'button'}
              label={joinLabels(option.label, option.description)}
              aria-checked={isRadioGroup ? isSelected : undefined}
              disabled={option.isDisabled}
              onPress={() => {
                sheetProps.onClose();
                onSelect(option.value);
              }}
              className={clsx(
                ROW_CLASSES,
                index > 0 && 'border-t border-divider',
                option.isDisabled && 'opacity-50',
              )}>
              <RowContent
                title={option.label}
                subtitle={option.description}
                icon={option.icon}
                color={option.isDestructive ? 'notAccessible' : color}
              />
              {isSelected && <Icon icon={Check} color="primary" />}
            </AppPressable>
          );
        })}
      </View>
    </BottomSheet>
  );
}
