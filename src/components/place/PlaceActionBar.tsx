import Navigation from 'lucide-react-native/icons/navigation';
import {useTranslation} from 'react-i18next';

import type {PlaceSummary} from '@/api/generated';
import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {AccessibleRouteButton} from '@/components/route/AccessibleRouteButton';
import {usePlaceActions} from '@/hooks/usePlaceActions';

export function PlaceActionBar({place}: {place: PlaceSummary}) {
  const {t} = useTranslation('place');
  const {openDirections} = usePlaceActions();
  return (
    <ButtonRow>
      <Button
        variant="tint"
        icon={Navigation}
        label={t('action.directions')}
        onPress={() => openDirections(place)}
      />
      <AccessibleRouteButton place={place} />
    </ButtonRow>
  );
}
