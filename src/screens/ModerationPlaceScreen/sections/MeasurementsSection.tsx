import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PlaceEvidence} from '@/api/generated';
import {Card} from '@/components/Card';
import {ModerationButton} from '@/components/moderation/ModerationButton';
import {SectionHeading} from '@/components/SectionHeading';
import {formatAuthor} from '@/i18n/formatAuthor';
import {formatMeasuredValues} from '@/i18n/measurementText';
import {joinParts} from '@/i18n/placeText';
import {EMPTY_MEASUREMENT} from '@/offline/queue/applyMeasurement';

import {EvidenceHeader} from '../components/EvidenceHeader';

export function MeasurementsSection({
  evidence: {place, measurements},
}: {
  evidence: PlaceEvidence;
}) {
  const {t, i18n} = useTranslation('moderation');
  return (
    <View className="gap-2">
      <SectionHeading title={t('section.measurements')} />
      {measurements.map(measurement => {
        const currentMeasurement = {...EMPTY_MEASUREMENT, ...measurement};
        const values = Object.values(
          formatMeasuredValues({...place, currentMeasurement}, i18n),
        ).flat();
        const title = joinParts(
          values.map(value => t('measuredValue', value)),
          '\n',
        );
        return (
          <Card
            key={measurement.id}
            tone="outlined"
            className="flex-row flex-wrap items-center gap-3">
            <View className="grow basis-40">
              <EvidenceHeader
                title={title}
                note={measurement.entranceNote}
                authorLabel={
                  measurement.source === 'osm'
                    ? t('author.osm')
                    : formatAuthor(measurement.author, i18n)
                }
                date={measurement.measuredAt}
                status={measurement.status}
              />
            </View>
            <ModerationButton
              kind={
                measurement.status === 'removed'
                  ? 'restore_measurement'
                  : 'remove_measurement'
              }
              targetId={measurement.id}
              targetLabel={title}
              placeId={place.id}
            />
          </Card>
        );
      })}
    </View>
  );
}
