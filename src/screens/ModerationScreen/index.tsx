import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Chip} from '@/components/Chip';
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
      <View
        role="radiogroup"
        aria-label={t('view.label')}
        className="flex-row flex-wrap gap-2 px-5 py-2">
        {VIEWS.map(view => (
          <Chip
            key={view}
            role="radio"
            label={t(`view.${view}`)}
            isSelected={view === selectedView}
            onPress={() => setSelectedView(view)}
          />
        ))}
      </View>
      <Section
        onOpenPlace={placeId =>
          navigation.navigate('ModerationPlace', {placeId})
        }
      />
    </ScreenLayout>
  );
}
