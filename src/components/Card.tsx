import clsx from 'clsx';
import {View, type ViewProps} from 'react-native';

import {type Tone, tones} from '@/theme/tones';

const PADDING_CLASSES = {regular: 'p-3.5', rows: 'px-3.5', none: ''};

type Props = ViewProps & {
  /** `plain` is white, for a `surface` screen. `outlined` is for a white screen. */
  tone?: Tone | 'plain' | 'outlined';
  padding?: keyof typeof PADDING_CLASSES;
  className?: string;
};

function getToneClasses(tone: NonNullable<Props['tone']>): string {
  switch (tone) {
    case 'plain':
      return 'border-2 border-outline bg-background';
    case 'outlined':
      return 'border border-divider bg-background';
    default:
      return tones[tone].className;
  }
}

export function Card({
  tone = 'plain',
  padding = 'regular',
  className,
  ...viewProps
}: Props) {
  return (
    <View
      className={clsx(
        'rounded-card',
        getToneClasses(tone),
        PADDING_CLASSES[padding],
        className,
      )}
      {...viewProps}
    />
  );
}
