import {usePushMeasurement} from '@/hooks/usePushMeasurement';

import {OsmPushSheet} from './OsmPushSheet';

type Props = {measurementId: string; onClose: () => void};

export function OsmMeasurementSheet({measurementId, onClose}: Props) {
  const {mutate, isPending, error} = usePushMeasurement();
  return (
    <OsmPushSheet
      measurementCount={1}
      isLoading={isPending}
      error={error}
      onConfirm={() => mutate(measurementId, {onSuccess: onClose})}
      onClose={onClose}
    />
  );
}
