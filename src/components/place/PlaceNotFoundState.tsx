import {useNavigation} from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '@/components/EmptyState';

export function PlaceNotFoundState() {
  const {t} = useTranslation('place');
  const navigation = useNavigation();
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
