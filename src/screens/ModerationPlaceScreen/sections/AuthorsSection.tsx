import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Author, PlaceEvidence} from '@/api/generated';
import {ListRow} from '@/components/ListRow';
import {ModerationButton} from '@/components/moderation/ModerationButton';
import {SectionHeading} from '@/components/SectionHeading';
import {formatAuthor} from '@/i18n/formatAuthor';
import {joinParts} from '@/i18n/placeText';

function listAuthors({
  creator,
  reports,
  photos,
  measurements,
}: PlaceEvidence): Author[] {
  const authors = [
    creator,
    ...[...reports, ...measurements, ...photos].map(({author}) => author),
  ].filter(author => author !== null);
  return [...new Map(authors.map(author => [author.id, author])).values()];
}

export function AuthorsSection({evidence}: {evidence: PlaceEvidence}) {
  const {t, i18n} = useTranslation('moderation');
  const authors = listAuthors(evidence);
  if (authors.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionHeading title={t('section.authors')} />
      {authors.map(author => (
        <ListRow
          key={author.id}
          hasDivider
          title={formatAuthor(author, i18n)}
          subtitle={
            joinParts([
              author.id === evidence.creator?.id ? t('author.isCreator') : null,
              author.isSuspended ? t('status.suspended') : null,
            ]) || undefined
          }
          trailing={
            author.role === 'contributor' && (
              <ModerationButton
                kind={author.isSuspended ? 'reinstate_user' : 'suspend_user'}
                variant="text"
                targetId={author.id}
                targetLabel={formatAuthor(author, i18n)}
              />
            )
          }
        />
      ))}
    </View>
  );
}
