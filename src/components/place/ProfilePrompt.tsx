import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import Car from 'lucide-react-native/icons/car';
import UserRound from 'lucide-react-native/icons/user-round';
import {useTranslation} from 'react-i18next';

import type {PlaceSummary} from '@/api/generated';
import {isDefaultProfileAtom, profileAtom} from '@/atoms/profile';
import {Card} from '@/components/Card';
import {ListRow} from '@/components/ListRow';
import {getCategory} from '@/domain/categories';
import {hasParkingProfile} from '@/domain/fit';

/** Links to Sizes while the values that judge this place are not the user's own. */
export function ProfilePrompt({place}: {place: PlaceSummary}) {
  const {t} = useTranslation('fit');
  const navigation = useNavigation();
  const profile = useAtomValue(profileAtom);
  const isDefaultProfile = useAtomValue(isDefaultProfileAtom);
  const {isParking} = getCategory(place.categoryId);

  const needsProfile = isParking
    ? !hasParkingProfile(profile)
    : isDefaultProfile;
  if (!needsProfile) {
    return null;
  }
  const key = isParking ? 'parkingProfile' : 'defaultProfile';
  return (
    <Card tone="primary" padding="rows">
      <ListRow
        icon={isParking ? Car : UserRound}
        color="primary"
        title={t(`${key}.title`)}
        subtitle={t(`${key}.body`, profile)}
        onPress={() => navigation.navigate('Sizes')}
      />
    </Card>
  );
}
