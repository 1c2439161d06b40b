import {useAtom, useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';

import {isDefaultProfileAtom, profileAtom} from '@/atoms/profile';
import {Card} from '@/components/Card';
import {Notice} from '@/components/Notice';
import {MobilityFields} from '@/components/profile/MobilityFields';
import {calculateRequiredWidthCm} from '@/domain/fit';

export function MobilityCard() {
  const {t} = useTranslation('profile');
  const [profile, updateProfile] = useAtom(profileAtom);
  const isDefaultProfile = useAtomValue(isDefaultProfileAtom);
  const {chairWidthCm, maxStepCm} = profile;

  // The notice is last, so the steppers do not move when the first press removes it.
  return (
    <Card className="gap-4">
      <MobilityFields
        widthHint={t('widthHint', {widthCm: calculateRequiredWidthCm(profile)})}
      />
      {isDefaultProfile && (
        <Notice
          tone="warning"
          title={t('defaults.title')}
          message={t('defaults.message', {chairWidthCm, maxStepCm})}
          action={{
            label: t('defaults.confirm'),
            onPress: () => updateProfile({chairWidthCm, maxStepCm}),
          }}
        />
      )}
    </Card>
  );
}
