import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {MobilityCard} from '@/components/profile/MobilityCard';
import {ParkingCard} from '@/components/profile/ParkingCard';
import {useValidateProfileInputs} from '@/components/profile/useValidateProfileInputs';
import {ScreenHeader} from '@/components/ScreenHeader';
import {ScreenLayout} from '@/components/ScreenLayout';
import type {ScreenProps} from '@/navigation/routeParams';

/** Profile's dimensions on top of the stack, so that the screen that needs them stays open. */
export function SizesScreen({navigation}: ScreenProps<'Sizes'>) {
  const {t} = useTranslation(['profile', 'common']);
  const validateInputs = useValidateProfileInputs();

  function closeScreen() {
    if (validateInputs()) {
      navigation.goBack();
    }
  }

  return (
    <ScreenLayout
      background="surface"
      header={<ScreenHeader title={t('sizesTitle')} />}
      actions={<Button label={t('common:done')} onPress={closeScreen} />}
      contentClassName="gap-3">
      <MobilityCard />
      <ParkingCard />
    </ScreenLayout>
  );
}
