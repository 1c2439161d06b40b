import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PhotoEvidence} from '@/api/generated';
import {Card} from '@/components/Card';
import {SectionHeading} from '@/components/SectionHeading';
import {formatAuthor} from '@/i18n/formatAuthor';

import {EvidenceHeader} from '../components/EvidenceHeader';
import {PhotoEvidenceView} from '../components/PhotoEvidenceView';

export function PhotosSection({photos}: {photos: PhotoEvidence[]}) {
  const {t, i18n} = useTranslation(['moderation', 'photos']);
  return (
    <View className="gap-2">
      <SectionHeading title={t('section.photos')} />
      {photos.map(photo => (
        <Card key={photo.id} tone="outlined" className="gap-3">
          <EvidenceHeader
            title={t(`photos:tag.${photo.tag}`)}
            authorLabel={formatAuthor(photo.author, i18n)}
            date={photo.createdAt}
            status={photo.status}
          />
          <PhotoEvidenceView photo={photo} />
        </Card>
      ))}
    </View>
  );
}
