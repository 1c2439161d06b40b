import Globe from 'lucide-react-native/icons/globe';
import Phone from 'lucide-react-native/icons/phone';
import {useTranslation} from 'react-i18next';

import type {PlaceDetail} from '@/api/generated';
import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {usePlaceContacts} from '@/hooks/usePlaceContacts';

/** The ways to find out more about a place whose fit is unknown. */
export function ContactButtons({place}: {place: PlaceDetail}) {
  const {t} = useTranslation('place');
  const {phone, website} = usePlaceContacts(place);
  if (!phone && !website) {
    return null;
  }
  return (
    <ButtonRow>
      {phone && (
        <Button
          variant="neutral"
          size="small"
          icon={Phone}
          label={t('action.call')}
          onPress={phone.open}
        />
      )}
      {website && (
        <Button
          variant="neutral"
          size="small"
          icon={Globe}
          label={t('action.website')}
          onPress={website.open}
        />
      )}
    </ButtonRow>
  );
}
