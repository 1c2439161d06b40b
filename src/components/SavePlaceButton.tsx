import {useAtomValue, useSetAtom} from 'jotai';
import Bookmark from 'lucide-react-native/icons/bookmark';
import {useTranslation} from 'react-i18next';

import {
  type SavablePlace,
  removeSavedPlaceAtom,
  savedPlacesAtom,
  savePlaceAtom,
} from '@/atoms/savedPlaces';
import {useShowToast} from '@/hooks/useShowToast';
import {formatPlaceName} from '@/i18n/placeText';

import type {GlyphProps} from './Icon';
import {IconButton} from './IconButton';

type Props = {place: SavablePlace; variant?: 'plain' | 'tile'};

function FilledBookmark(props: GlyphProps) {
  return <Bookmark {...props} fill={props.color} />;
}

export function SavePlaceButton({place, variant = 'plain'}: Props) {
  const {t, i18n} = useTranslation('saved');
  const isSaved = useAtomValue(savedPlacesAtom).some(({id}) => id === place.id);
  const savePlace = useSetAtom(savePlaceAtom);
  const removeSavedPlace = useSetAtom(removeSavedPlaceAtom);
  const showToast = useShowToast();

  function toggleSaved() {
    if (isSaved) {
      removeSavedPlace(place.id);
      showToast({
        kind: 'info',
        title: t('removedToast'),
        action: {label: t('undo'), onPress: () => savePlace(place)},
      });
    } else {
      savePlace(place);
      showToast({
        kind: 'success',
        title: t('savedToast.title'),
        message: t('savedToast.message'),
      });
    }
  }

  return (
    <IconButton
      variant={variant}
      icon={isSaved ? FilledBookmark : Bookmark}
      color={isSaved ? 'primary' : 'text'}
      label={t(isSaved ? 'remove' : 'save', {
        name: formatPlaceName(place, i18n),
      })}
      onPress={toggleSaved}
    />
  );
}
