import {useAtomValue} from 'jotai';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {mapCenterAtom} from '@/atoms/mapCenter';
import {PositionPicker} from '@/components/map/PositionPicker';
import type {PickedPosition} from '@/domain/placeForm';
import {useServices} from '@/hooks/useServices';
import type {ScreenProps} from '@/navigation/routeParams';
import {readStoredValue} from '@/services/storedValue';

import {PLACE_DRAFT_FORMAT} from './placeDraft';
import {DetailsStep} from './sections/DetailsStep';

export function AddPlaceScreen({navigation, route}: ScreenProps<'AddPlace'>) {
  const {t} = useTranslation('placeForm');
  const mapCenter = useAtomValue(mapCenterAtom);
  const {storage} = useServices();
  const [restoredDraft] = useState(() =>
    readStoredValue(storage, PLACE_DRAFT_FORMAT),
  );
  const [position, setPosition] = useState<PickedPosition | undefined>(
    restoredDraft?.position,
  );

  if (position) {
    return (
      <DetailsStep
        restoredDraft={restoredDraft}
        position={position}
        onPositionChange={setPosition}
      />
    );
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
