import {FlashList} from '@shopify/flash-list';
import {useAtomValue} from 'jotai';
import {useState} from 'react';

import {accountIdAtom} from '@/atoms/session';
import {ScreenLayout} from '@/components/ScreenLayout';

import {ContributionRow} from './components/ContributionRow';
import {
  ContributionSheets,
  type SheetName,
} from './components/ContributionSheets';
import {HeaderSection} from './sections/HeaderSection';
import {ListStatusSection} from './sections/ListStatusSection';
import {type ContributionFilter, useContributions} from './useContributions';

export function ContributeScreen() {
  const isSignedIn = useAtomValue(accountIdAtom) !== null;
  const [selectedFilter, setSelectedFilter] =
    useState<ContributionFilter>('all');
  // An expired session shows its queue without the filter chips.
  const filter = isSignedIn ? selectedFilter : 'all';
  const [selection, setSelection] = useState<{
    id: string;
    sheetName: SheetName;
  } | null>(null);
  const contributions = useContributions(filter);
  const {items, query} = contributions;
  const selectedItem = items.find(({id}) => id === selection?.id);

  function loadNextPage() {
    if (
      query.isEnabled &&
      query.hasNextPage &&
      !query.isFetching &&
      !query.isError
    ) {
      query.fetchNextPage();
    }
  }

  return (
    <ScreenLayout isScrollable={false}>
      <FlashList
        data={items}
        keyExtractor={({id}) => id}
        renderItem={({item}) => (
          <ContributionRow
            item={item}
            onPress={() => setSelection({id: item.id, sheetName: 'menu'})}
            onDiscard={() => setSelection({id: item.id, sheetName: 'discard'})}
          />
        )}
        ListHeaderComponent={
          <HeaderSection filter={filter} onFilterChange={setSelectedFilter} />
        }
        ListFooterComponent={
          <ListStatusSection filter={filter} contributions={contributions} />
        }
        maintainVisibleContentPosition={{disabled: true}}
        onEndReached={loadNextPage}
      />
      {selection && selectedItem && (
        <ContributionSheets
          item={selectedItem}
          sheetName={selection.sheetName}
          onOpen={sheetName => setSelection({...selection, sheetName})}
          onClose={() => setSelection(null)}
        />
      )}
    </ScreenLayout>
  );
}
