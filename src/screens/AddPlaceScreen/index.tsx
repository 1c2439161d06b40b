import {useAtomValue} from 'jotai';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {mapCenterAtom} from '@/atoms/mapCenter';
import {PositionPicker} from '@/components/map/PositionPicker';
import type {PickedPosition} from '@/domain/placeForm';
import type {ScreenProps} from '@/navigation/routeParams';

import {DetailsStep} from './sections/DetailsStep';

export function AddPlaceScreen({navigation, route}: ScreenProps<'AddPlace'>) {
  const {t} = useTranslation('placeForm');
  const mapCenter = useAtomValue(mapCenterAtom);
  const [position, setPosition] = useState<PickedPosition | null>(null);

  if (position) {
    return <DetailsStep position={position} onPositionChange={setPosition} />;
  }
  return (
    <PositionPicker
      title={t('addTitle')}
      hint={t('pin.hint')}
      initialPosition={route.params?.initialPosition ?? mapCenter}
      onConfirm={setPosition}
      onBack={navigation.goBack}
    />
  );
}
