import MapPin from 'lucide-react-native/icons/map-pin';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {SearchMatch} from '@/domain/placeSearch';
import {useHardwareBack} from '@/hooks/useHardwareBack';
import {useSearchQuery} from '@/hooks/useSearchQuery';

import {EmptyState} from '../EmptyState';
import {ScreenLayout} from '../ScreenLayout';
import {SearchHeader} from '../search/SearchHeader';
import {SearchResults} from '../search/SearchResults';

type Props = {
  onSelect: (result: SearchMatch) => void;
  onClose: () => void;
  /** Replaces the hint while the field is empty. */
  idleContent?: ReactNode;
};

/** A whole screen that picks a place or address by name. */
export function PositionSearch({onSelect, onClose, idleContent}: Props) {
  const {t} = useTranslation('placeForm');
  const [text, setText] = useState('');
  const state = useSearchQuery(text);
  const clearText = () => setText('');
  useHardwareBack(onClose);

  return (
    <ScreenLayout
      header={
        <SearchHeader
          text={text}
          onChangeText={setText}
          onClear={clearText}
          onBack={onClose}
        />
      }>
      {state.status === 'idle' ? (
        (idleContent ?? (
          <EmptyState icon={MapPin} message={t('pin.searchHint')} />
        ))
      ) : (
        <SearchResults
          text={text}
          state={state}
          onSelect={onSelect}
          onClear={clearText}
        />
      )}
    </ScreenLayout>
  );
}
