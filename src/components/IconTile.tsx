import clsx from 'clsx';
import {View} from 'react-native';

import {type Tone, tones} from '@/theme/tones';

import {Icon, type IconComponent} from './Icon';

const SIZES = {
  small: {className: 'h-9 w-9 rounded-tile', iconSize: 18},
  medium: {className: 'h-11 w-11 rounded-tile', iconSize: 22},
  large: {className: 'h-[84px] w-[84px] rounded-button', iconSize: 30},
};

type Props = {icon: IconComponent; tone?: Tone; size?: keyof typeof SIZES};

export function IconTile({icon, tone = 'neutral', size = 'medium'}: Props) {
  return (
    <View
      className={clsx(
        'items-center justify-center',
        SIZES[size].className,
        tones[tone].className,
      )}>
      <Icon icon={icon} size={SIZES[size].iconSize} color={tones[tone].color} />
    </View>
  );
}
