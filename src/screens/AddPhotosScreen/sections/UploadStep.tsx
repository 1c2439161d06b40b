import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {queuedActionsAtom} from '@/atoms/actionQueue';
import {Button} from '@/components/Button';
import {FormHeading} from '@/components/FormHeading';
import {ScreenHeader} from '@/components/ScreenHeader';
import {ScreenLayout} from '@/components/ScreenLayout';
import type {DraftPhoto} from '@/domain/photos';
import {useAnnouncement} from '@/hooks/useAnnouncement';

import {UploadRow} from '../components/UploadRow';

export function UploadStep({photos}: {photos: DraftPhoto[]}) {
  const {t} = useTranslation(['photos', 'common']);
  const navigation = useNavigation();
  const actions = useAtomValue(queuedActionsAtom);
  const uploads = photos.map(photo => ({
    photo,
    action: actions.find(({payload}) => payload.id === photo.id),
  }));
  const uploadedCount = uploads.filter(({action}) => !action).length;
  const summary = t('upload.summary', {uploadedCount, count: photos.length});
  useAnnouncement(summary);

  return (
    <ScreenLayout
      header={<ScreenHeader leading="close" title={t('add.title')} />}
      actions={<Button label={t('common:done')} onPress={navigation.goBack} />}
      contentClassName="gap-2">
      <FormHeading
        title={summary}
        subtitle={t(
          uploadedCount === photos.length
            ? 'upload.completeHelp'
            : 'upload.pendingHelp',
        )}
      />
      <View>
        {uploads.map((upload, index) => (
          <UploadRow key={upload.photo.id} position={index + 1} {...upload} />
        ))}
      </View>
    </ScreenLayout>
  );
}
