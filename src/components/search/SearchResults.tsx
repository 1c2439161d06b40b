import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '@/components/EmptyState';
import {ErrorState} from '@/components/ErrorState';
import {Notice} from '@/components/Notice';
import {PlaceListSkeleton} from '@/components/PlaceListSkeleton';
import type {SearchMatch} from '@/domain/placeSearch';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import type {SearchState} from '@/hooks/useSearchQuery';

import {SearchResultRow} from './SearchResultRow';

type Props = {
  text: string;
  state: Exclude<SearchState, {status: 'idle'}>;
  onSelect: (result: SearchMatch) => void;
  onClear: () => void;
};

/** Renders inside a scrolling parent. */
export function SearchResults({text, state, onSelect, onClear}: Props) {
  const {t} = useTranslation('search');
  const count = state.status === 'success' ? state.results.length : 0;
  useAnnouncement(count > 0 ? t('resultCount', {count}) : null);

  if (state.status === 'loading') {
    return <PlaceListSkeleton label={t('loading')} />;
  }
  if (state.status === 'error') {
    return (
      <ErrorState
        title={t('failed')}
        error={state.error}
        onRetry={state.retry}
      />
    );
  }
  if (count === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('empty.title', {text: text.trim()})}
        message={t('empty.message')}
        action={{label: t('empty.action'), onPress: onClear}}
      />
    );
  }
  return (
    <>
      {state.isFromCache && (
        <Notice
          isAnnounced
          tone="warning"
          icon={CloudOff}
          title={t('fromCache.title')}
          message={t('fromCache.message')}
          className="my-1"
        />
      )}
      {state.results.map((result, index) => (
        <SearchResultRow
          key={result.place?.id ?? index}
          result={result}
          onPress={() => onSelect(result)}
        />
      ))}
    </>
  );
}
