import {useEffect, useRef} from 'react';

import type {PlaceForm} from '@/components/placeForm/usePlaceForm';
import type {LatLng} from '@/domain/geometry';
import {useNearestAddress} from '@/hooks/useNearestAddress';

const FIELD_NAMES = ['address', 'postalCode', 'city'] as const;

/** Keeps each address field that the user has not changed equal to the address at position. */
export function useAddressPrefill(
  {getValues, setValue}: PlaceForm,
  position: LatLng,
): void {
  const address = useNearestAddress(position);
  const prefillRef = useRef({address: '', postalCode: '', city: ''});

  useEffect(() => {
    const prefill = {
      address: address?.label ?? '',
      postalCode: address?.postalCode ?? '',
      city: address?.city ?? '',
    };
    for (const name of FIELD_NAMES) {
      if (getValues(name) === prefillRef.current[name]) {
        setValue(name, prefill[name]);
      }
    }
    prefillRef.current = prefill;
  }, [address, getValues, setValue]);
}
