import type {i18n as I18n} from 'i18next';
import {match} from 'ts-pattern';

import type {CategoryId, MeasurementUpdate} from '@/api/generated';
import {getCategory} from '@/domain/categories';
import {capitalizeText} from '@/i18n/format';
import {joinParts} from '@/i18n/placeText';

import type {ContributionItem} from './contributionItems';

type LengthKey = 'door' | 'passage' | 'step' | 'bayWidth' | 'bayLength';

function formatMeasurementSummary(
  values: MeasurementUpdate,
  categoryId: CategoryId,
  {t}: I18n,
): string {
  const formatLength = (key: LengthKey, value?: number | null) =>
    value ? t(`contributions:summary.${key}`, {value}) : null;
  const hasToiletValue =
    (values.toiletAccessible ?? values.toiletDoorCm ?? null) !== null;
  const text = joinParts(
    [
      formatLength(
        getCategory(categoryId).hasEntrance ? 'door' : 'passage',
        values.doorWidthCm,
      ),
      values.stepHeightCm === 0
        ? t('contributions:summary.noStep')
        : formatLength('step', values.stepHeightCm),
      values.hasRamp ? t('contributions:summary.ramp') : null,
      hasToiletValue ? t('contributions:summary.toilet') : null,
      formatLength('bayWidth', values.bayWidthCm),
      formatLength('bayLength', values.bayLengthCm),
    ],
    ', ',
  );
  return text ? capitalizeText(text) : t('contributions:summary.measurement');
}

/** Returns "New place", "Door 78 cm, step 2 cm", "Entrance photo" or a report's reason. */
export function formatContributionSummary(
  item: ContributionItem,
  i18n: I18n,
): string {
  const {t} = i18n;
  return match(item)
    .with({kind: 'place'}, ({serverStatus, isCreatedLocally}) =>
      t(
        serverStatus || isCreatedLocally
          ? 'contributions:summary.newPlace'
          : 'contributions:summary.editedPlace',
      ),
    )
    .with({kind: 'measurement'}, ({record, place}) =>
      formatMeasurementSummary(record, place.categoryId, i18n),
    )
    .with({kind: 'photo'}, ({record: {tag}}) =>
      tag
        ? t(`contributions:summary.photoByTag.${tag}`)
        : t('contributions:summary.photo'),
    )
    .with({kind: 'report'}, ({record: {reason}}) =>
      reason
        ? t('contributions:summary.reportWithReason', {
            reason: t(`report:reason.${reason}.label`),
          })
        : t('contributions:summary.report'),
    )
    .exhaustive();
}
