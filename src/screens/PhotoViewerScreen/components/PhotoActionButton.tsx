import {useNavigation} from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {PlaceSummary} from '@/api/generated';
import {DeleteContributionSheet} from '@/components/DeleteContributionSheet';
import {IconButton} from '@/components/IconButton';
import {usePlacePermissions} from '@/hooks/usePlacePermissions';
import {useRequireSignIn} from '@/hooks/useRequireSignIn';

type Props = {place: PlaceSummary; photoId: string};

/** Deletes the user's own photo, and reports anyone else's. */
export function PhotoActionButton({place, photoId}: Props) {
  const {t} = useTranslation('photos');
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const {ownPhotoIds} = usePlacePermissions(place.id);
  const [isDeleting, setIsDeleting] = useState(false);

  if (!ownPhotoIds.includes(photoId)) {
    const openReport = () =>
      navigation.navigate('ReportIssue', {placeId: place.id, photoId});
    return (
      <IconButton
        icon={Flag}
        color="textInverse"
        label={t('viewer.report')}
        onPress={() => requireSignIn('report', openReport)}
      />
    );
  }
  return (
    <>
      <IconButton
        icon={Trash2}
        color="textInverse"
        label={t('viewer.delete')}
        onPress={() => setIsDeleting(true)}
      />
      <DeleteContributionSheet
        input={
          isDeleting
            ? {type: 'photo.delete', payload: {id: photoId}, place}
            : null
        }
        onClose={() => setIsDeleting(false)}
        onDeleted={navigation.goBack}
      />
    </>
  );
}
