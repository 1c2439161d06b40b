import Navigation from 'lucide-react-native/icons/navigation';
import {useTranslation} from 'react-i18next';

import type {PlaceSummary} from '@/api/generated';
import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {usePlaceActions} from '@/hooks/usePlaceActions';

export function PlaceActionBar({place}: {place: PlaceSummary}) {
  const {t} = useTranslation('place');
  const {openDirections} = usePlaceActions();
  return (
    <ButtonRow>
      <Button
        icon={Navigation}
        label={t('action.directions')}
        onPress={() => openDirections(place)}
      />
    </ButtonRow>
  );
}
