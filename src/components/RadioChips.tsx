import {clsx} from 'clsx';
import {View} from 'react-native';

import {Chip} from './Chip';
import type {IconComponent} from './Icon';

type Props<Value> = {
  /** Names the group for screen readers. */
  label: string;
  options: {value: Value; label: string; icon?: IconComponent}[];
  value: Value;
  onSelect: (value: Value) => void;
  className?: string;
};

/** A single choice as a row of chips, which wraps unless its parent scrolls horizontally. */
export function RadioChips<Value extends string>({
  label,
  options,
  value,
  onSelect,
  className,
}: Props<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={clsx('flex-row flex-wrap gap-2 px-5', className)}>
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          icon={option.icon}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onSelect(option.value)}
        />
      ))}
    </View>
  );
}
