import clsx from 'clsx';
import {useAtomValue} from 'jotai';
import type {Ref} from 'react';
// eslint-disable-next-line @typescript-eslint/no-restricted-imports -- This is the wrapper.
import {Text, type TextInstance, type TextProps} from 'react-native';

import {selectedLanguageAtom} from '@/atoms/preferences';
import type {ColorName, fontFamilies, textSizes} from '@/theme/tokens';
import {useThemeColors} from '@/theme/useThemeColors';

export type TextSize = keyof typeof textSizes;
export type TextWeight = keyof typeof fontFamilies;

const SIZE_CLASSES: Record<TextSize, string> = {
  display: 'text-display',
  title: 'text-title',
  subtitle: 'text-subtitle',
  heading: 'text-heading',
  body: 'text-body',
  secondary: 'text-secondary',
  caption: 'text-caption',
  footnote: 'text-footnote',
};

const WEIGHT_CLASSES: Record<TextWeight, string> = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

type Props = TextProps & {
  size?: TextSize;
  weight?: TextWeight;
  color?: ColorName;
  className?: string;
  ref?: Ref<TextInstance>;
};

export function AppText({
  size = 'body',
  weight = 'regular',
  color = 'text',
  className,
  style,
  ...textProps
}: Props) {
  const colors = useThemeColors();
  const selectedLanguage = useAtomValue(selectedLanguageAtom);
  return (
    <Text
      accessibilityLanguage={selectedLanguage ?? undefined}
      className={clsx(SIZE_CLASSES[size], WEIGHT_CLASSES[weight], className)}
      style={[{color: colors[color]}, style]}
      {...textProps}
    />
  );
}
