import {Children, type PropsWithChildren} from 'react';
import {View} from 'react-native';

/** Lays out buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({children}: PropsWithChildren) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.map(children, child =>
        child ? <View className="max-w-full grow">{child}</View> : null,
      )}
    </View>
  );
}
