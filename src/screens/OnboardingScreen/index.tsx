import {useAtom, useSetAtom} from 'jotai';
import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {hasSeenOnboardingAtom} from '@/atoms/preferences';
import {profileAtom} from '@/atoms/profile';
import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {Icon} from '@/components/Icon';
import {MobilityFields} from '@/components/profile/MobilityFields';
import {useValidateProfileInputs} from '@/components/profile/useValidateProfileInputs';
import {ScreenLayout} from '@/components/ScreenLayout';
import type {ScreenProps} from '@/navigation/routeParams';

import {Headline} from './components/Headline';
import {WidthIllustration} from './components/WidthIllustration';

export function OnboardingScreen({navigation}: ScreenProps<'Onboarding'>) {
  const {t} = useTranslation(['onboarding', 'common']);
  const [profile, updateProfile] = useAtom(profileAtom);
  const validateInputs = useValidateProfileInputs();
  const setHasSeenOnboarding = useSetAtom(hasSeenOnboardingAtom);

  function openMap() {
    setHasSeenOnboarding(true);
    navigation.replace('Tabs');
  }

  function confirmProfile() {
    if (validateInputs()) {
      // Unchanged default values become the user's own.
      updateProfile(profile);
      openMap();
    }
  }

  return (
    <ScreenLayout
      actions={<Button label={t('submit')} onPress={confirmProfile} />}>
      <Button
        variant="text"
        label={t('common:skip')}
        onPress={openMap}
        className="self-end"
      />
      <View className="grow gap-4">
        <View className="gap-2">
          <Headline text={t('headline')} />
          <AppText color="textSecondary">{t('introduction')}</AppText>
        </View>
        <WidthIllustration
          mobilityType={profile.mobilityType}
          widthCm={profile.chairWidthCm}
        />
        <MobilityFields widthHint={t(`widthHint.${profile.mobilityType}`)} />
        <View className="mt-auto flex-row items-center justify-center gap-1.5 pt-2">
          <Icon icon={Lock} size={15} color="textSecondary" />
          <AppText size="caption" color="textSecondary" className="shrink">
            {t('privacy')}
          </AppText>
        </View>
      </View>
    </ScreenLayout>
  );
}
