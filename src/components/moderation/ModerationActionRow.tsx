import History from 'lucide-react-native/icons/history';
import {useTranslation} from 'react-i18next';

import type {ModerationActionRead} from '@/api/generated';
import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {formatDateTime} from '@/i18n/format';
import {formatPlaceName, joinParts} from '@/i18n/placeText';

type Props = {action: ModerationActionRead; onPress?: () => void};

export function ModerationActionRow({action, onPress}: Props) {
  const {t, i18n} = useTranslation('moderation');
  return (
    <ListRow
      leading={<IconTile icon={History} />}
      title={t(`result.${action.kind}`)}
      subtitle={joinParts([
        action.place && formatPlaceName(action.place, i18n),
        formatDateTime(action.createdAt, t),
      ])}
      onPress={onPress}
      hasDivider
    />
  );
}
