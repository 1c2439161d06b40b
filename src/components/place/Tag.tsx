import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {type Tone, tones} from '@/theme/tones';

type Props = {label: string; tone?: Tone; leading?: ReactNode};

export function Tag({label, tone = 'neutral', leading}: Props) {
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1 self-start rounded-badge px-1.5 py-px',
        tones[tone].className,
      )}>
      {leading}
      <AppText
        size="caption"
        weight="semibold"
        color={tones[tone].color}
        className="shrink">
        {label}
      </AppText>
    </View>
  );
}
