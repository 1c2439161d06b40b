import {useFocusEffect} from '@react-navigation/native';
import {useSetAtom} from 'jotai';
import {useCallback, useState} from 'react';
import {View, type ViewProps} from 'react-native';

import {toastOffsetAtom} from '@/atoms/toast';

type Props = Omit<ViewProps, 'onLayout'> & {className?: string};

/** A View at the bottom of a screen, above which toasts appear. */
export function ToastAnchor(viewProps: Props) {
  const [height, setHeight] = useState(0);
  const setToastOffset = useSetAtom(toastOffsetAtom);

  useFocusEffect(
    useCallback(() => {
      setToastOffset(offset => offset + height);
      return () => setToastOffset(offset => offset - height);
    }, [height, setToastOffset]),
  );

  return (
    <View
      {...viewProps}
      onLayout={event => setHeight(Math.round(event.nativeEvent.layout.height))}
    />
  );
}
