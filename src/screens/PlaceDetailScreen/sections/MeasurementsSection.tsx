import {useAtomValue} from 'jotai';
import DoorOpen from 'lucide-react-native/icons/door-open';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PlaceSummary} from '@/api/generated';
import {profileAtom} from '@/atoms/profile';
import {CATEGORY_ICONS} from '@/components/place/categoryIcons';
import {SectionHeading} from '@/components/SectionHeading';
import {getCategory} from '@/domain/categories';
import {calculateAccessFit, calculateToiletFit} from '@/domain/fit';
import {formatMeasuredValues} from '@/i18n/measurementText';

import {MeasurementGroupRow} from '../components/MeasurementGroupRow';

export function MeasurementsSection({place}: {place: PlaceSummary}) {
  const {t, i18n} = useTranslation('place');
  const profile = useAtomValue(profileAtom);
  const {isParking, hasEntrance} = getCategory(place.categoryId);
  const measurement = place.currentMeasurement;
  const values = formatMeasuredValues(place, i18n);
  const accessFit = calculateAccessFit(place, profile);
  const toiletFit = calculateToiletFit(measurement, profile);

  // A single unmeasured row would only repeat the fit card.
  if (!hasEntrance && Object.values(values).flat().length === 0) {
    return null;
  }
  return (
    <View>
      <SectionHeading title={t('measurements.title')} />
      {isParking ? (
        <MeasurementGroupRow
          icon={CATEGORY_ICONS.parking}
          title={t('measurements.bay')}
          fit={accessFit}
          values={values.bay}
          provenance={measurement.bay}
        />
      ) : (
        <MeasurementGroupRow
          icon={hasEntrance ? DoorOpen : MoveHorizontal}
          title={t(
            hasEntrance ? 'measurements.entrance' : 'measurements.access',
          )}
          fit={accessFit}
          values={values.entrance}
          provenance={measurement.entrance}
        />
      )}
      {(hasEntrance || values.toilet.length > 0) && (
        <MeasurementGroupRow
          icon={CATEGORY_ICONS.toilet}
          title={t('measurements.toilet')}
          fit={toiletFit}
          values={values.toilet}
          provenance={measurement.toilet}
        />
      )}
    </View>
  );
}
