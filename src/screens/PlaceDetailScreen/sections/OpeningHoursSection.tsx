import {useAtomValue} from 'jotai';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {belgianTimeAtom} from '@/atoms/belgianTime';
import {AppText} from '@/components/AppText';
import {Card} from '@/components/Card';
import {SectionHeading} from '@/components/SectionHeading';
import {listOpeningDays} from '@/domain/openingHours';
import {capitalizeText} from '@/i18n/format';
import {formatOpeningInterval, formatWeekday} from '@/i18n/openingHoursText';

import {ValueRow} from '../components/ValueRow';

export function OpeningHoursSection({openingHours}: {openingHours: string}) {
  const {t, i18n} = useTranslation('openingHours');
  const now = useAtomValue(belgianTimeAtom);
  const days = useMemo(
    () => listOpeningDays(openingHours, now),
    [openingHours, now],
  );

  return (
    <View>
      <SectionHeading title={t('title')} />
      <Card tone="outlined" className="gap-2.5">
        {days ? (
          <>
            {days.map(({date, intervals, isPublicHoliday}, index) => (
              <ValueRow
                key={date.getTime()}
                label={
                  index === 0
                    ? t('today')
                    : capitalizeText(formatWeekday(date, i18n))
                }
                lines={
                  intervals.length > 0
                    ? intervals.map(interval =>
                        formatOpeningInterval(interval, i18n),
                      )
                    : [t('closed')]
                }
                note={isPublicHoliday ? t('publicHoliday') : undefined}
                isEmphasized={index === 0}
              />
            ))}
            <AppText size="caption" color="textSecondary">
              {t('timeZone')}
            </AppText>
          </>
        ) : (
          <AppText size="secondary">{openingHours}</AppText>
        )}
      </Card>
    </View>
  );
}
