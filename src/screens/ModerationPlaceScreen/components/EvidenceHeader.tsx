import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ContributionStatus} from '@/api/generated';
import {AppText} from '@/components/AppText';
import {Tag} from '@/components/place/Tag';
import {formatRelativeDate} from '@/i18n/format';
import {joinParts} from '@/i18n/placeText';

type Props = {
  title: string;
  note?: string | null;
  authorLabel: string;
  date: string;
  status: ContributionStatus;
};

export function EvidenceHeader({
  title,
  note,
  authorLabel,
  date,
  status,
}: Props) {
  const {t} = useTranslation('moderation');
  return (
    <View className="gap-0.5">
      {status !== 'active' && status !== 'open' && (
        <Tag
          label={t(`status.${status}`)}
          tone={status === 'resolved' ? 'success' : 'neutral'}
        />
      )}
      <AppText weight="semibold">{title}</AppText>
      {note ? (
        <AppText size="secondary">{t('quote', {text: note})}</AppText>
      ) : null}
      <AppText size="caption" color="textSecondary">
        {joinParts([authorLabel, formatRelativeDate(date, t)])}
      </AppText>
    </View>
  );
}
