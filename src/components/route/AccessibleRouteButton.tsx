import {useNavigation} from '@react-navigation/native';
import RouteIcon from 'lucide-react-native/icons/route';
import {useTranslation} from 'react-i18next';

import type {PlaceSummary} from '@/api/generated';

import {Button} from '../Button';
import {createPlaceEndpoint} from './createPlaceEndpoint';

export function AccessibleRouteButton({place}: {place: PlaceSummary}) {
  const {t, i18n} = useTranslation('route');
  const navigation = useNavigation();
  return (
    <Button
      icon={RouteIcon}
      label={t('accessibleRoute')}
      onPress={() =>
        navigation.navigate('RoutePlanner', {
          destination: createPlaceEndpoint(place, i18n),
        })
      }
    />
  );
}
