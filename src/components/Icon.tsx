import type {ComponentType} from 'react';
import {View} from 'react-native';

import type {ColorName} from '@/theme/tokens';
import {useThemeColors} from '@/theme/useThemeColors';

export type GlyphProps = {size?: number; color?: string; strokeWidth?: number};

/** A Lucide icon, or one of components/icons. */
export type IconComponent = ComponentType<GlyphProps>;

type Props = {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
};

/** Hidden from screen readers: the adjacent text or enclosing control has the label. */
export function Icon({
  icon: Glyph,
  size = 22,
  color = 'text',
  strokeWidth = 2,
}: Props) {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}
