import type {FitStatus} from '@/domain/fit';
import type {Tone} from '@/theme/tones';

export const FIT_TONES: Record<FitStatus, Tone> = {
  accessible: 'success',
  unknown: 'warning',
  notAccessible: 'danger',
};
