import {useTranslation} from 'react-i18next';

import {MobilityCard} from '@/components/profile/MobilityCard';
import {ParkingCard} from '@/components/profile/ParkingCard';
import {ScreenLayout} from '@/components/ScreenLayout';
import {ScreenTitle} from '@/components/ScreenTitle';

import {SavedIndicator} from './components/SavedIndicator';
import {AboutSection} from './sections/AboutSection';
import {AccountSection} from './sections/AccountSection';
import {PreferencesSection} from './sections/PreferencesSection';

export function ProfileScreen() {
  const {t} = useTranslation('profile');
  return (
    <ScreenLayout background="surface" contentClassName="gap-3">
      <ScreenTitle title={t('title')} trailing={<SavedIndicator />} />
      <MobilityCard />
      <ParkingCard />
      <AccountSection />
      <PreferencesSection />
      <AboutSection />
    </ScreenLayout>
  );
}
