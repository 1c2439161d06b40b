import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {GroupProvenance} from '@/api/generated';
import {AppText} from '@/components/AppText';
import type {IconComponent} from '@/components/Icon';
import {IconTile} from '@/components/IconTile';
import {FitBadge} from '@/components/place/FitBadge';
import {FitIcon} from '@/components/place/FitIcon';
import type {Fit} from '@/domain/fit';
import {formatFitTitle} from '@/i18n/fitText';
import type {MeasuredValue} from '@/i18n/measurementText';
import {formatProvenance} from '@/i18n/placeText';

import {ValueRow} from './ValueRow';

type Props = {
  icon: IconComponent;
  title: string;
  fit: Fit;
  values: MeasuredValue[];
  provenance: GroupProvenance | null;
};

export function MeasurementGroupRow({
  icon,
  title,
  fit,
  values,
  provenance,
}: Props) {
  const {t, i18n} = useTranslation('place');
  return (
    <View className="flex-row gap-3 py-2">
      <IconTile icon={icon} size="small" />
      <View className="flex-1 gap-1.5">
        <View
          accessible
          className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <View className="max-w-full">
            <AppText weight="semibold">{title}</AppText>
            <AppText size="caption" color="textSecondary">
              {provenance
                ? formatProvenance(provenance, i18n)
                : t('measurements.unmeasured')}
            </AppText>
          </View>
          <View className="max-w-full">
            {values.length > 0 ? (
              <FitBadge {...fit} label={formatFitTitle(fit.reason, i18n)} />
            ) : (
              <FitIcon {...fit} size={24} />
            )}
          </View>
        </View>
        {values.map(({label, value}) => (
          <ValueRow key={label} label={label} lines={[value]} />
        ))}
      </View>
    </View>
  );
}
