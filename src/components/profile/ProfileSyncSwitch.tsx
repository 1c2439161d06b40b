import {useAtom, useAtomValue} from 'jotai';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {isDefaultProfileAtom, profileAtom} from '@/atoms/profile';

import {ConfirmationSheet} from '../ConfirmationSheet';
import {SwitchRow} from '../SwitchRow';
import {MobilityFields} from './MobilityFields';
import {useValidateProfileInputs} from './useValidateProfileInputs';

type Props = {isChecked: boolean; onChange: (isChecked: boolean) => void};

/** Asks the user to confirm a default profile first, because synced values replace those of other devices. */
export function ProfileSyncSwitch({isChecked, onChange}: Props) {
  const {t} = useTranslation(['account', 'onboarding']);
  const [profile, updateProfile] = useAtom(profileAtom);
  const isDefaultProfile = useAtomValue(isDefaultProfileAtom);
  const validateInputs = useValidateProfileInputs();
  const [isConfirming, setIsConfirming] = useState(false);

  function requestChange(isEnabled: boolean) {
    if (isEnabled && isDefaultProfile) {
      setIsConfirming(true);
    } else {
      onChange(isEnabled);
    }
  }

  function confirmProfile() {
    if (validateInputs()) {
      updateProfile(profile);
      setIsConfirming(false);
      onChange(true);
    }
  }

  return (
    <>
      <SwitchRow
        title={t('profileSync.title')}
        subtitle={t('profileSync.hint')}
        isChecked={isChecked}
        onChange={requestChange}
      />
      <ConfirmationSheet
        isVisible={isConfirming}
        title={t('profileSync.confirmTitle')}
        message={t('profileSync.confirmMessage')}
        confirmLabel={t('profileSync.confirm')}
        onConfirm={confirmProfile}
        onClose={() => setIsConfirming(false)}>
        <MobilityFields
          widthHint={t(`onboarding:widthHint.${profile.mobilityType}`)}
        />
      </ConfirmationSheet>
    </>
  );
}
