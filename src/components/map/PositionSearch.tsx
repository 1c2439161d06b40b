import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import MapPin from 'lucide-react-native/icons/map-pin';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {SearchMatch} from '@/domain/placeSearch';
import {useHardwareBack} from '@/hooks/useHardwareBack';
import {useSearchQuery} from '@/hooks/useSearchQuery';

import {EmptyState} from '../EmptyState';
import {IconButton} from '../IconButton';
import {ScreenLayout} from '../ScreenLayout';
import {SearchField} from '../search/SearchField';
import {SearchResults} from '../search/SearchResults';

type Props = {
  onSelect: (result: SearchMatch) => void;
  onClose: () => void;
  /** Replaces the hint while the field is empty. */
  idleContent?: ReactNode;
};

/** A whole screen that picks a place or address by name. */
export function PositionSearch({onSelect, onClose, idleContent}: Props) {
  const {t} = useTranslation(['placeForm', 'common']);
  const [text, setText] = useState('');
  const state = useSearchQuery(text);
  const clearText = () => setText('');
  useHardwareBack(onClose);

  return (
    <ScreenLayout
      header={
        <View className="flex-row items-center gap-1 py-2 pl-2 pr-4">
          <IconButton
            icon={ChevronLeft}
            label={t('common:back')}
            onPress={onClose}
          />
          <SearchField text={text} onChangeText={setText} onClear={clearText} />
        </View>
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
