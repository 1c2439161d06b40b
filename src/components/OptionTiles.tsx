import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import {View} from 'react-native';

import {useIsLargeText} from '@/theme/useIsLargeText';

import {AppPressable} from './AppPressable';
import {AppText} from './AppText';
import {Icon, type IconComponent} from './Icon';

type Props<Value> = {
  /** The accessible name of the group. */
  label: string;
  options: readonly {value: Value; label: string; icon?: IconComponent}[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
};

export function OptionTiles<Value>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  const isLargeText = useIsLargeText();
  const columnClass = options.length % 3 === 0 ? 'basis-1/4' : 'basis-2/5';

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={clsx('gap-2', !isLargeText && 'flex-row flex-wrap')}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'primary' : 'text';
        return (
          <AppPressable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={clsx(
              'min-h-14 items-center rounded-button',
              isLargeText
                ? 'flex-row gap-3 pl-4 pr-6'
                : ['grow justify-center gap-1 px-1', columnClass],
              isSelected
                ? 'border-2 border-primary bg-primaryTint py-2'
                : 'border border-controlBorder bg-background py-[9px]',
            )}>
            {option.icon && <Icon icon={option.icon} size={26} color={color} />}
            <AppText
              size={option.icon ? 'caption' : 'secondary'}
              weight="semibold"
              color={color}
              className={isLargeText ? 'flex-1' : 'max-w-full text-center'}>
              {option.label}
            </AppText>
            {isSelected && (
              <View className="absolute right-1.5 top-1.5">
                <Icon icon={Check} size={14} color="primary" strokeWidth={3} />
              </View>
            )}
          </AppPressable>
        );
      })}
    </View>
  );
}
