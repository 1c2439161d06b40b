import clsx from 'clsx';
import type {PropsWithChildren} from 'react';
import {View} from 'react-native';

import {useIsLargeText} from '@/theme/useIsLargeText';

/** Aligns its rows with the text of the row above, unless large text needs the width. */
export function NestedRows({children}: PropsWithChildren) {
  const isLargeText = useIsLargeText();
  return (
    <View
      className={clsx(
        'border-l-2 border-divider',
        isLargeText ? 'pl-2' : 'ml-[17px] pl-[29px]',
      )}>
      {children}
    </View>
  );
}
