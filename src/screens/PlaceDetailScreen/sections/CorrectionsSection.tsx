import {useNavigation} from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {PlaceSummary} from '@/api/generated';
import {Card} from '@/components/Card';
import {DeleteContributionSheet} from '@/components/DeleteContributionSheet';
import {ListRow} from '@/components/ListRow';
import {usePlacePermissions} from '@/hooks/usePlacePermissions';
import {useRequireSignIn} from '@/hooks/useRequireSignIn';

export function CorrectionsSection({place}: {place: PlaceSummary}) {
  const {t} = useTranslation(['place', 'report']);
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const {canEdit, canDelete} = usePlacePermissions(place.id);
  const [isDeleting, setIsDeleting] = useState(false);
  const params = {placeId: place.id};

  return (
    <Card tone="outlined" padding="rows">
      <ListRow
        icon={Flag}
        title={t('report:title')}
        hasDivider={canEdit || canDelete}
        onPress={() =>
          requireSignIn('report', () =>
            navigation.navigate('ReportIssue', params),
          )
        }
      />
      {canEdit && (
        <ListRow
          icon={Pencil}
          title={t('action.edit')}
          hasDivider={canDelete}
          onPress={() => navigation.navigate('EditPlace', params)}
        />
      )}
      {canDelete && (
        <ListRow
          icon={Trash2}
          color="notAccessible"
          title={t('action.delete')}
          trailing={null}
          onPress={() => setIsDeleting(true)}
        />
      )}
      <DeleteContributionSheet
        input={
          isDeleting
            ? {type: 'place.delete', payload: {id: place.id}, place}
            : null
        }
        onClose={() => setIsDeleting(false)}
        onDeleted={navigation.goBack}
      />
    </Card>
  );
}
