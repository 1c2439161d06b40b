import {useTranslation} from 'react-i18next';
import {G} from 'react-native-svg';

import {DiagramLabel} from '@/components/place/diagram/DiagramLabel';
import type {measure} from '@/i18n/en/measure';
import {useThemeColors} from '@/theme/useThemeColors';

type Props = {textKey: keyof typeof measure.illustration; x: number; y: number};

export function DrawingLabel({textKey, x, y}: Props) {
  const {t} = useTranslation('measure');
  const colors = useThemeColors();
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
