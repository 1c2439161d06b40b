import {useNavigation} from '@react-navigation/native';
import RouteIcon from 'lucide-react-native/icons/route';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../IconButton';

export function PlanRouteButton() {
  const {t} = useTranslation('route');
  const navigation = useNavigation();
  return (
    <IconButton
      variant="floating"
      icon={RouteIcon}
      label={t('title')}
      onPress={() => navigation.navigate('RoutePlanner')}
    />
  );
}
