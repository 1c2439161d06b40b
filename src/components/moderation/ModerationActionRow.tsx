import {useAtomValue} from 'jotai';
import History from 'lucide-react-native/icons/history';
import {useTranslation} from 'react-i18next';

import type {ModerationActionRead} from '@/api/generated';
import {accountIdAtom} from '@/atoms/session';
import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {formatDateTime} from '@/i18n/format';
import {formatActor, formatAuthor} from '@/i18n/formatAuthor';
import {formatPlaceName, joinParts} from '@/i18n/placeText';

import {ModerationButton} from './ModerationButton';

type Props = {action: ModerationActionRead; onPress?: () => void};

export function ModerationActionRow({action, onPress}: Props) {
  const {t, i18n} = useTranslation('moderation');
  const ownAccountId = useAtomValue(accountIdAtom);
  const {kind, targetId} = action;
  // The only remaining name of a deleted place, or the one that an edit replaced.
  const previousName = action.previousValues.name;
  const accountLabel =
    kind === 'suspend_user' || kind === 'reinstate_user'
      ? formatAuthor({id: targetId, role: 'contributor'}, i18n)
      : undefined;
  // Every other action is undone on the screen of its place.
  const canReinstate = kind === 'suspend_user' && action.canUndo;
  return (
    <ListRow
      leading={<IconTile icon={History} />}
      title={t(`result.${kind}`)}
      subtitle={joinParts([
        accountLabel,
        action.place && formatPlaceName(action.place, i18n),
        previousName ? t('previousName', {name: previousName}) : null,
        formatActor(action.actorId, ownAccountId, i18n),
        formatDateTime(action.createdAt, t),
      ])}
      trailing={
        canReinstate ? (
          <ModerationButton
            kind="reinstate_user"
            variant="text"
            targetId={targetId}
            targetLabel={accountLabel}
          />
        ) : undefined
      }
      onPress={onPress}
      hasDivider
    />
  );
}
