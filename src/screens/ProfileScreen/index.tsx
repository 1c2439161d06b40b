import {useTranslation} from 'react-i18next';

import {ScreenLayout} from '@/components/ScreenLayout';
import {ScreenTitle} from '@/components/ScreenTitle';

import {SavedIndicator} from './components/SavedIndicator';
import {AboutSection} from './sections/AboutSection';
import {AccountSection} from './sections/AccountSection';
import {MobilitySection} from './sections/MobilitySection';
import {ParkingSection} from './sections/ParkingSection';
import {PreferencesSection} from './sections/PreferencesSection';

export function ProfileScreen() {
  const {t} = useTranslation('profile');
  return (
    <ScreenLayout background="surface" contentClassName="gap-3">
      <ScreenTitle title={t('title')} trailing={<SavedIndicator />} />
      <MobilitySection />
      <ParkingSection />
      <AccountSection />
      <PreferencesSection />
      <AboutSection />
    </ScreenLayout>
  );
}
