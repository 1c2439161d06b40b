import type {FitReason, FitStatus} from '@/domain/fit';

import {FitIcon} from './FitIcon';
import {FIT_TONES} from './fitTones';
import {Tag} from './Tag';

type Props = {status: FitStatus; reason?: FitReason; label: string};

export function FitBadge({status, reason, label}: Props) {
  return (
    <Tag
      tone={FIT_TONES[status]}
      label={label}
      leading={<FitIcon status={status} reason={reason} size={16} />}
    />
  );
}
