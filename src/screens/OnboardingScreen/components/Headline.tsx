import clsx from 'clsx';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {useFontScale} from '@/theme/useFontScale';

const WORD_SPACING = 7;

function removeMarkup(text: string): string {
  return text.replace(/[[\]]/g, '').replace(/\n/g, ' ');
}

/** Highlights the [bracketed] word. Each word is a View, as nested text cannot have a radius. */
export function Headline({text}: {text: string}) {
  const columnGap = WORD_SPACING * useFontScale();
  return (
    <View accessible role="heading" aria-label={removeMarkup(text)}>
      {text.split('\n').map(line => (
        <View key={line} className="flex-row flex-wrap" style={{columnGap}}>
          {line.split(' ').map((word, index) => (
            <View
              key={index}
              className={clsx(
                'max-w-full',
                word.startsWith('[') && 'rounded-badge bg-accent px-1.5',
              )}>
              <AppText size="title" weight="bold">
                {removeMarkup(word)}
              </AppText>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
