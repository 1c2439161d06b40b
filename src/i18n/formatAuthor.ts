import type {i18n as I18n} from 'i18next';

import type {Author} from '@/api/generated';

const CODE_LENGTH = 4;

/** Moderators see no name or e-mail address, only enough of the id to tell authors apart. */
export function formatAuthor(
  author: Pick<Author, 'id' | 'role'> | null,
  {t}: I18n,
): string {
  return author
    ? t(`moderation:author.${author.role}`, {
        code: author.id.slice(-CODE_LENGTH).toUpperCase(),
      })
    : t('moderation:author.deleted');
}
