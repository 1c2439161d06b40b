import {clsx} from 'clsx';
import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PlaceSummary} from '@/api/generated';
import {profileAtom} from '@/atoms/profile';
import {AppText} from '@/components/AppText';
import {Card} from '@/components/Card';
import {FitDiagram} from '@/components/place/diagram/FitDiagram';
import {FitIcon} from '@/components/place/FitIcon';
import {FIT_TONES} from '@/components/place/fitTones';
import {calculatePlaceFit, getFitProvenance} from '@/domain/fit';
import {
  formatFitComparisons,
  formatFitTitle,
  formatRequirement,
} from '@/i18n/fitText';
import {formatProvenance} from '@/i18n/placeText';
import {useIsLargeText} from '@/theme/useIsLargeText';

const LARGE_TEXT_DIAGRAM_ZOOM = 1.6;

type Props = {place: PlaceSummary; contributorCount: number};

export function FitCard({place, contributorCount}: Props) {
  const {i18n} = useTranslation();
  const profile = useAtomValue(profileAtom);
  const isLargeText = useIsLargeText();
  const fit = calculatePlaceFit(place, profile);
  const provenance = getFitProvenance(place, fit.reason);
  const footnote = provenance
    ? formatProvenance(provenance, i18n, contributorCount)
    : formatRequirement(place, profile, i18n);

  return (
    <Card
      accessible
      tone={FIT_TONES[fit.status]}
      className={clsx(
        isLargeText ? 'gap-3' : 'flex-row items-center gap-1.5 pr-2',
      )}>
      <View className={clsx('gap-1', !isLargeText && 'flex-1')}>
        <FitIcon {...fit} size={32} />
        <AppText
          role="heading"
          size="heading"
          weight="bold"
          color={fit.status}
          className="mt-1">
          {formatFitTitle(fit.reason, i18n)}
        </AppText>
        {formatFitComparisons(place, profile, i18n).map(line => (
          <AppText key={line} size="secondary">
            {line}
          </AppText>
        ))}
        {footnote ? (
          <AppText size="caption" color="textSecondary" className="mt-1.5">
            {footnote}
          </AppText>
        ) : null}
      </View>
      <FitDiagram
        place={place}
        zoom={isLargeText ? LARGE_TEXT_DIAGRAM_ZOOM : 1}
      />
    </Card>
  );
}
