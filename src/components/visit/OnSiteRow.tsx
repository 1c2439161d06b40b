import {useAtomValue} from 'jotai';
import Ruler from 'lucide-react-native/icons/ruler';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PlaceSummary} from '@/api/generated';
import {profileAtom} from '@/atoms/profile';
import {AppText} from '@/components/AppText';
import {BottomSheet} from '@/components/BottomSheet';
import {Button} from '@/components/Button';
import type {IconComponent} from '@/components/Icon';
import {ListRow} from '@/components/ListRow';
import {FitBadge} from '@/components/place/FitBadge';
import type {Fit} from '@/domain/fit';
import {FIELDS_BY_GROUP} from '@/domain/measurementGroups';
import {useOpenMeasure} from '@/hooks/useOpenMeasure';
import {formatFitReason, formatFitTitle} from '@/i18n/fitText';
import {formatMeasuredValues} from '@/i18n/measurementText';
import {formatProvenance} from '@/i18n/placeText';
import {formatEntranceSummary} from '@/i18n/visitText';

import {VisitRow} from './VisitRow';

type Props = {
  place: PlaceSummary;
  group: 'entrance' | 'toilet';
  icon: IconComponent;
  title: string;
  fit: Fit;
  isLast?: boolean;
};

/** The place's own entrance or toilet. It opens the group's values in a sheet. */
export function OnSiteRow({place, group, fit, ...rowProps}: Props) {
  const {t, i18n} = useTranslation(['measure', 'visit']);
  const profile = useAtomValue(profileAtom);
  const openMeasure = useOpenMeasure();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const provenance = place.currentMeasurement[group];
  const reasonText = formatFitReason(fit.reason, place, profile, i18n);
  const toiletSummary =
    fit.reason.kind === 'toiletUnmeasured'
      ? t('visit:entrance.unmeasured')
      : reasonText;

  function measureGroup() {
    setIsSheetVisible(false);
    openMeasure(place, FIELDS_BY_GROUP[group][0]);
  }

  return (
    <>
      <VisitRow
        {...rowProps}
        status={fit.status}
        lines={[
          group === 'entrance'
            ? formatEntranceSummary(fit.reason, profile, i18n)
            : toiletSummary,
        ]}
        onPress={() => setIsSheetVisible(true)}
        onMeasure={measureGroup}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={rowProps.title}
        onClose={() => setIsSheetVisible(false)}
        actions={
          <Button
            variant={fit.status === 'unknown' ? 'accent' : 'neutral'}
            icon={Ruler}
            label={t('action.measure')}
            onPress={measureGroup}
          />
        }>
        <View className="gap-2">
          <FitBadge {...fit} label={formatFitTitle(fit.reason, i18n)} />
          <AppText>{reasonText}</AppText>
          <View>
            {formatMeasuredValues(place, i18n)[group].map(({label, value}) => (
              <ListRow key={label} hasDivider title={label} value={value} />
            ))}
          </View>
          {provenance && (
            <AppText size="caption" color="textSecondary">
              {formatProvenance(provenance, i18n)}
            </AppText>
          )}
        </View>
      </BottomSheet>
    </>
  );
}
