import {useAtom} from 'jotai';
import SquareParking from 'lucide-react-native/icons/square-parking';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {profileAtom} from '@/atoms/profile';
import {Card} from '@/components/Card';
import {ListRow} from '@/components/ListRow';
import {DimensionStepper} from '@/components/profile/DimensionStepper';
import {SectionHeading} from '@/components/SectionHeading';
import {ParkingGuide} from '@/components/visit/ParkingGuide';
import {INITIAL_PARKING_PROFILE} from '@/domain/profile';
import {useShowToast} from '@/hooks/useShowToast';

export function ParkingCard() {
  const {t} = useTranslation('profile');
  const [{parkWidthCm, parkLengthCm}, updateProfile] = useAtom(profileAtom);
  const showToast = useShowToast();

  function removeParkingProfile() {
    updateProfile({parkWidthCm: null, parkLengthCm: null});
    showToast({
      kind: 'success',
      title: t('parking.removed'),
      action: {
        label: t('parking.undo'),
        onPress: () => updateProfile({parkWidthCm, parkLengthCm}),
      },
    });
  }

  if (parkWidthCm === null || parkLengthCm === null) {
    return (
      <Card padding="rows">
        <ListRow
          icon={SquareParking}
          title={t('parking.add')}
          subtitle={t('parking.addHint')}
          onPress={() => updateProfile(INITIAL_PARKING_PROFILE)}
        />
      </Card>
    );
  }

  return (
    <Card padding="rows" className="pb-3.5 pt-1">
      <SectionHeading
        title={t('parking.title')}
        action={{
          label: t('parking.remove'),
          accessibilityLabel: t('parking.removeLabel'),
          onPress: removeParkingProfile,
        }}
      />
      <View className="gap-4">
        <DimensionStepper
          dimension="parkWidthCm"
          valueCm={parkWidthCm}
          label={t('parking.width')}
          hint={t('parking.widthHint')}
        />
        <DimensionStepper
          dimension="parkLengthCm"
          valueCm={parkLengthCm}
          label={t('parking.length')}
          hint={t('parking.lengthHint')}
        />
        <ParkingGuide />
      </View>
    </Card>
  );
}
