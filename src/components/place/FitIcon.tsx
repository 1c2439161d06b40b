import {View} from 'react-native';

import type {FitReason, FitStatus} from '@/domain/fit';
import {useThemeColors} from '@/theme/useThemeColors';

import {FitShape} from './FitShape';

type Props = {status: FitStatus; reason?: FitReason; size?: number};

/** Hidden from screen readers: the adjacent text or enclosing element states the fit. */
export function FitIcon({status, reason, size = 20}: Props) {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <FitShape status={status} reason={reason} size={size} colors={colors} />
    </View>
  );
}
