import {useTranslation} from 'react-i18next';
import {G} from 'react-native-svg';

import {DiagramLabel} from '@/components/place/diagram/DiagramLabel';
import type {measure} from '@/i18n/en/measure';
import {useThemeColors} from '@/theme/useThemeColors';

import {useIsKeyboardVisible} from '../../useIsKeyboardVisible';

type Props = {textKey: keyof typeof measure.illustration; x: number; y: number};

/** Renders nothing while the keyboard shrinks the drawing, where it would be illegible. */
export function DrawingLabel({textKey, x, y}: Props) {
  const {t} = useTranslation('measure');
  const colors = useThemeColors();
  if (useIsKeyboardVisible()) {
    return null;
  }
  return (
    <G stroke="none">
      <DiagramLabel
        text={t(`illustration.${textKey}`)}
        color={colors.primary}
        x={x}
        y={y}
      />
    </G>
  );
}
