import {useSetAtom} from 'jotai';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, type TextInputInstance} from 'react-native';

import {addRecentSearchAtom} from '@/atoms/recentSearches';
import {ScreenLayout} from '@/components/ScreenLayout';
import {SearchHeader} from '@/components/search/SearchHeader';
import {SearchResults} from '@/components/search/SearchResults';
import type {SearchMatch} from '@/domain/placeSearch';
import {useOpenPlaceDetail} from '@/hooks/useOpenPlaceDetail';
import {useSearchQuery} from '@/hooks/useSearchQuery';
import {formatSearchResultName} from '@/i18n/searchText';
import type {ScreenProps} from '@/navigation/routeParams';

import {RecentSearchesSection} from './sections/RecentSearchesSection';
import {SuggestionsSection} from './sections/SuggestionsSection';

export function SearchScreen({navigation}: ScreenProps<'Search'>) {
  const {i18n} = useTranslation();
  const inputRef = useRef<TextInputInstance>(null);
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const state = useSearchQuery(text);
  const addRecentSearch = useSetAtom(addRecentSearchAtom);
  const openPlaceDetail = useOpenPlaceDetail();

  function changeText(nextText: string) {
    setText(nextText);
    setIsSubmitted(false);
  }

  function clearText() {
    changeText('');
    inputRef.current?.focus();
  }

  function selectSuggestion(suggestedText: string) {
    changeText(suggestedText);
    Keyboard.dismiss();
  }

  function openResult(result: SearchMatch) {
    addRecentSearch(formatSearchResultName(result, i18n));
    Keyboard.dismiss();
    if (result.place) {
      openPlaceDetail(result.place);
      return;
    }
    const {lat, lng, type} = result;
    const zoomLevel = type === 'postal_code' ? 'district' : 'street';
    navigation.popTo('Tabs', {
      screen: 'Map',
      params: {focus: {lat, lng, zoomLevel}},
    });
  }

  // Submitting a postal code opens it as soon as its result arrives.
  const submittedPostalCode =
    isSubmitted && state.status === 'success'
      ? state.results.find(
          ({type, postalCode}) =>
            type === 'postal_code' && postalCode === text.trim(),
        )
      : undefined;
  const openSubmittedResult = useEffectEvent(openResult);
  useEffect(() => {
    if (submittedPostalCode) {
      openSubmittedResult(submittedPostalCode);
    }
  }, [submittedPostalCode]);

  return (
    <ScreenLayout
      header={
        <SearchHeader
          ref={inputRef}
          text={text}
          onChangeText={changeText}
          onSubmit={() => setIsSubmitted(true)}
          onClear={clearText}
          onBack={navigation.goBack}
        />
      }>
      {state.status === 'idle' ? (
        <>
          <SuggestionsSection onSelect={selectSuggestion} />
          <RecentSearchesSection onSelect={selectSuggestion} />
        </>
      ) : (
        <SearchResults
          text={text}
          state={state}
          onSelect={openResult}
          onClear={clearText}
        />
      )}
    </ScreenLayout>
  );
}
