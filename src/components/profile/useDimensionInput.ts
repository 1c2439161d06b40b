import {useFocusEffect} from '@react-navigation/native';
import {useSetAtom} from 'jotai';
import {useCallback, useEffect, useState} from 'react';

import {profileAtom} from '@/atoms/profile';
import {invalidProfileInputCountAtom} from '@/atoms/profileInput';
import {parseCentimetres} from '@/domain/centimetres';
import {
  PROFILE_INPUT_RULES,
  type ProfileDimension,
  profileSchema,
} from '@/domain/profile';
import {clampToRange, getSchemaRange, isInRange} from '@/domain/range';

type Draft = {
  text: string;
  /** The saved value before the first keystroke. */
  initialCm: number;
  /** `incomplete` text, such as "" or "7", can become valid with another digit. */
  status: 'valid' | 'incomplete' | 'invalid';
};

/** Saves a profile dimension on each step and on each keystroke that leaves valid text. */
export function useDimensionInput(
  dimension: ProfileDimension,
  valueCm: number,
) {
  const updateProfile = useSetAtom(profileAtom);
  const setInvalidCount = useSetAtom(invalidProfileInputCountAtom);
  const [draft, setDraft] = useState<Draft | null>(null);
  const {incrementCm, rounding} = PROFILE_INPUT_RULES[dimension];
  const range = getSchemaRange(profileSchema.shape[dimension]);
  const isValid = draft === null || draft.status === 'valid';

  useEffect(() => {
    if (!isValid) {
      setInvalidCount(count => count + 1);
      return () => setInvalidCount(count => count - 1);
    }
  }, [isValid, setInvalidCount]);

  // Invalid text on an unfocused screen would block the next screen, with no visible error.
  useFocusEffect(useCallback(() => () => setDraft(null), []));

  function changeText(text: string) {
    const initialCm = draft?.initialCm ?? valueCm;
    const parsedCm = parseCentimetres(text, rounding);
    if (parsedCm !== null && isInRange(parsedCm, range)) {
      setDraft({text, initialCm, status: 'valid'});
      updateProfile({[dimension]: parsedCm});
      return;
    }
    const isIncomplete =
      parsedCm === null ? text.trim() === '' : parsedCm < range.min;
    setDraft({
      text,
      initialCm,
      status: isIncomplete ? 'incomplete' : 'invalid',
    });
    // Typing "150" as a step limit must not leave its valid prefix, 15, saved.
    if (valueCm !== initialCm) {
      updateProfile({[dimension]: initialCm});
    }
  }

  function endEditing() {
    setDraft(isValid ? null : {...draft, status: 'invalid'});
  }

  /** Returns the new value. */
  function stepValue(direction: 1 | -1): number {
    const nextCm = clampToRange(valueCm + direction * incrementCm, range);
    setDraft(null);
    updateProfile({[dimension]: nextCm});
    return nextCm;
  }

  return {
    text: draft?.text ?? String(valueCm),
    hasError: draft?.status === 'invalid',
    range,
    changeText,
    endEditing,
    stepValue,
  };
}
