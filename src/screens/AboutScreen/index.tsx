import {useTranslation} from 'react-i18next';

import {ScreenHeader} from '@/components/ScreenHeader';
import {ScreenLayout} from '@/components/ScreenLayout';

import {AppSection} from './sections/AppSection';
import {AttributionSection} from './sections/AttributionSection';
import {PrivacySection} from './sections/PrivacySection';

export function AboutScreen() {
  const {t} = useTranslation('about');
  return (
    <ScreenLayout
      header={<ScreenHeader title={t('title')} />}
      contentClassName="gap-4">
      <AppSection />
      <AttributionSection />
      <PrivacySection />
    </ScreenLayout>
  );
}
