import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {profileAtom} from '@/atoms/profile';
import {AppText} from '@/components/AppText';
import {Card} from '@/components/Card';
import {calculatePlaceFit, type FitInput, getFitProvenance} from '@/domain/fit';
import {formatFitReason, formatFitTitle} from '@/i18n/fitText';
import {formatProvenance} from '@/i18n/placeText';

import {FitIcon} from './FitIcon';
import {FIT_TONES} from './fitTones';

export function FitSummary({place}: {place: FitInput}) {
  const {i18n} = useTranslation();
  const profile = useAtomValue(profileAtom);
  const fit = calculatePlaceFit(place, profile);
  const provenance = getFitProvenance(place, fit.reason);
  return (
    <Card
      accessible
      tone={FIT_TONES[fit.status]}
      padding="rows"
      className="flex-row items-center gap-3 py-2.5">
      <FitIcon {...fit} size={30} />
      <View className="flex-1">
        <AppText size="heading" weight="bold" color={fit.status}>
          {formatFitTitle(fit.reason, i18n)}
        </AppText>
        <AppText size="secondary">
          {formatFitReason(fit.reason, place, profile, i18n)}
        </AppText>
        {provenance && (
          <AppText size="caption" color="textSecondary">
            {formatProvenance(provenance, i18n)}
          </AppText>
        )}
      </View>
    </Card>
  );
}
