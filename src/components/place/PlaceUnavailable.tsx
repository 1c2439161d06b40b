import {useNavigation} from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '@/components/EmptyState';
import {ErrorState} from '@/components/ErrorState';
import {ScreenHeader} from '@/components/ScreenHeader';
import {ScreenLayout} from '@/components/ScreenLayout';
import type {PlaceQuery} from '@/hooks/usePlaceQuery';

import {PlaceSkeleton} from './PlaceSkeleton';

/** The screen for a place that is loading, failed to load or no longer exists. */
export function PlaceUnavailable({query}: {query: PlaceQuery}) {
  const {t} = useTranslation('place');
  const navigation = useNavigation();

  function renderContent() {
    if (query.isNotFound) {
      return (
        <EmptyState
          icon={MapPinOff}
          title={t('notFound.title')}
          message={t('notFound.body')}
          action={{
            label: t('action.backToMap'),
            onPress: () =>
              navigation.navigate('Tabs', {screen: 'Map'}, {pop: true}),
          }}
        />
      );
    }
    return query.error ? (
      <ErrorState error={query.error} onRetry={query.refetch} />
    ) : (
      <PlaceSkeleton hasSummary={false} />
    );
  }

  return (
    <ScreenLayout header={<ScreenHeader />}>{renderContent()}</ScreenLayout>
  );
}
