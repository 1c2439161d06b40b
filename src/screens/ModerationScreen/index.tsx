import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {RadioChips} from '@/components/RadioChips';
import {ScreenHeader} from '@/components/ScreenHeader';
import {ScreenLayout} from '@/components/ScreenLayout';
import type {ScreenProps} from '@/navigation/routeParams';

import {HistorySection} from './sections/HistorySection';
import {OpenReportsSection} from './sections/OpenReportsSection';

const VIEWS = ['reports', 'history'] as const;

export function ModerationScreen({navigation}: ScreenProps<'Moderation'>) {
  const {t} = useTranslation('moderation');
  const [selectedView, setSelectedView] =
    useState<(typeof VIEWS)[number]>('reports');
  const Section =
    selectedView === 'reports' ? OpenReportsSection : HistorySection;

  return (
    <ScreenLayout
      header={<ScreenHeader title={t('title')} />}
      isScrollable={false}>
      <RadioChips
        label={t('view.label')}
        options={VIEWS.map(value => ({value, label: t(`view.${value}`)}))}
        value={selectedView}
        onSelect={setSelectedView}
        className="py-2"
      />
      <Section
        onOpenPlace={placeId =>
          navigation.navigate('ModerationPlace', {placeId})
        }
      />
    </ScreenLayout>
  );
}
