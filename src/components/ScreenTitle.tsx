import type {ReactNode} from 'react';
import {View} from 'react-native';

import {AppText} from './AppText';

type Props = {title: string; trailing?: ReactNode};

/** The large title at the top of a tab's content. */
export function ScreenTitle({title, trailing}: Props) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 pb-1 pt-4">
      <AppText role="heading" size="title" weight="bold" className="shrink">
        {title}
      </AppText>
      {trailing}
    </View>
  );
}
