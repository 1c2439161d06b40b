import {useAtomValue} from 'jotai';
import {Keyboard} from 'react-native';

import {invalidProfileInputCountAtom} from '@/atoms/profileInput';

/** Returns a function that ends editing, and returns whether every DimensionStepper is valid. */
export function useValidateProfileInputs(): () => boolean {
  const invalidInputCount = useAtomValue(invalidProfileInputCountAtom);
  return () => {
    // Blurring an incomplete input shows its error.
    Keyboard.dismiss();
    return invalidInputCount === 0;
  };
}
