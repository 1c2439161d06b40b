import type {i18n as I18n} from 'i18next';

import type {Author} from '@/api/generated';

const CODE_LENGTH = 4;

/** Moderators see no name or e-mail address, only enough of the id to tell accounts apart. */
function formatAccountCode(accountId: string): string {
  return accountId.slice(-CODE_LENGTH).toUpperCase();
}

export function formatAuthor(
  author: Pick<Author, 'id' | 'role'> | null,
  {t}: I18n,
): string {
  return author
    ? t(`moderation:author.${author.role}`, {
        code: formatAccountCode(author.id),
      })
    : t('moderation:author.deleted');
}

/** Names no role: a contributor's deletion of their own place can be recorded as hide_place. */
export function formatActor(
  actorId: string | null,
  ownAccountId: string | null,
  {t}: I18n,
): string {
  if (actorId === null) {
    return t('moderation:author.deleted');
  }
  return actorId === ownAccountId
    ? t('moderation:actor.self')
    : t('moderation:actor.other', {code: formatAccountCode(actorId)});
}
