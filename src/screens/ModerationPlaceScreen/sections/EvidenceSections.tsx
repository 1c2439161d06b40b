import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PlaceEvidence} from '@/api/generated';
import {ModerationActionRow} from '@/components/moderation/ModerationActionRow';
import {SectionHeading} from '@/components/SectionHeading';

import {AuthorsSection} from './AuthorsSection';
import {MeasurementsSection} from './MeasurementsSection';
import {PhotosSection} from './PhotosSection';
import {PlaceSection} from './PlaceSection';
import {ReportsSection} from './ReportsSection';

export function EvidenceSections({evidence}: {evidence: PlaceEvidence}) {
  const {t} = useTranslation('moderation');
  const {place, reports, measurements, photos, actions} = evidence;
  const unreportedPhotos = photos.filter(
    ({id}) => !reports.some(({photoId}) => photoId === id),
  );

  return (
    <>
      <PlaceSection place={place} />
      {reports.length > 0 && <ReportsSection evidence={evidence} />}
      {measurements.length > 0 && <MeasurementsSection evidence={evidence} />}
      {unreportedPhotos.length > 0 && (
        <PhotosSection photos={unreportedPhotos} />
      )}
      <AuthorsSection evidence={evidence} />
      {actions.items.length > 0 && (
        <View>
          <SectionHeading title={t('section.history')} />
          {actions.items.map(action => (
            <ModerationActionRow key={action.id} action={action} />
          ))}
        </View>
      )}
    </>
  );
}
