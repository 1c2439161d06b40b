import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';

import {useOpenAddPlace} from '@/hooks/useOpenAddPlace';

import {IconButton} from '../IconButton';

export function AddPlaceButton() {
  const {t} = useTranslation('placeForm');
  const openAddPlace = useOpenAddPlace();
  return (
    <IconButton
      variant="floating"
      icon={Plus}
      label={t('addTitle')}
      onPress={openAddPlace}
    />
  );
}
