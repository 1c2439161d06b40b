import {useAtom} from 'jotai';
import Accessibility from 'lucide-react-native/icons/accessibility';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {profileAtom} from '@/atoms/profile';
import {type MobilityType, profileSchema} from '@/domain/profile';

import type {IconComponent} from '../Icon';
import {PramIcon} from '../icons/PramIcon';
import {OptionTiles} from '../OptionTiles';
import {DimensionStepper} from './DimensionStepper';

const MOBILITY_ICONS: Record<MobilityType, IconComponent> = {
  wheelchair: Accessibility,
  reduced: PersonStanding,
  pram: PramIcon,
};

/** Mobility type, width and step limit, saved on change. */
export function MobilityFields({widthHint}: {widthHint: string}) {
  const {t} = useTranslation('profile');
  const [profile, updateProfile] = useAtom(profileAtom);
  const options = profileSchema.shape.mobilityType.options.map(value => ({
    value,
    label: t(`mobilityTypes.${value}`),
    icon: MOBILITY_ICONS[value],
  }));

  return (
    <View className="gap-4">
      <OptionTiles
        label={t('mobilityType')}
        options={options}
        value={profile.mobilityType}
        onChange={mobilityType => updateProfile({mobilityType})}
      />
      <DimensionStepper
        dimension="chairWidthCm"
        valueCm={profile.chairWidthCm}
        label={t(`width.${profile.mobilityType}`)}
        hint={widthHint}
      />
      <DimensionStepper
        dimension="maxStepCm"
        valueCm={profile.maxStepCm}
        label={t('step')}
        hint={t('stepHint')}
      />
    </View>
  );
}
