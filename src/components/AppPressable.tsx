import clsx from 'clsx';
import {useAtomValue, useSetAtom} from 'jotai';
import {type ReactNode, type RefObject, useRef} from 'react';
import {
  type HostInstance,
  // eslint-disable-next-line @typescript-eslint/no-restricted-imports -- This is the wrapper.
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {lastPressedRefAtom} from '@/atoms/focus';
import {selectedLanguageAtom} from '@/atoms/preferences';

export type AppPressableProps = Omit<
  PressableProps,
  'children' | 'onPress' | 'style'
> & {
  role: Role;
  /** The accessible name. It must contain the visible text. */
  label: string;
  onPress: () => void;
  children?: ReactNode;
  className?: string;
  style?: StyleProp<ViewStyle>;
  ref?: RefObject<HostInstance | null>;
};

export function AppPressable({
  label,
  onPress,
  className,
  ref,
  ...pressableProps
}: AppPressableProps) {
  const defaultRef = useRef<HostInstance>(null);
  const pressableRef = ref ?? defaultRef;
  const setLastPressedRef = useSetAtom(lastPressedRefAtom);
  const selectedLanguage = useAtomValue(selectedLanguageAtom);

  function handlePress() {
    setLastPressedRef(pressableRef);
    onPress();
  }

  return (
    <Pressable
      ref={pressableRef}
      aria-label={label}
      accessibilityLanguage={selectedLanguage ?? undefined}
      className={clsx('min-h-11 min-w-11 active:opacity-70', className)}
      onPress={handlePress}
      {...pressableProps}
    />
  );
}
