import {clsx} from 'clsx';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {useIsLargeText} from '@/theme/useIsLargeText';

type Props = {
  label: string;
  lines: string[];
  note?: string;
  isEmphasized?: boolean;
};

/** One row of a two-column table, read as one element. Large text stacks the columns. */
export function ValueRow({label, lines, note, isEmphasized = false}: Props) {
  const isLargeText = useIsLargeText();
  return (
    <View accessible>
      <View className={clsx(!isLargeText && 'flex-row gap-4')}>
        <AppText
          size="secondary"
          weight={isEmphasized ? 'bold' : 'regular'}
          color={isEmphasized ? 'text' : 'textSecondary'}>
          {label}
        </AppText>
        <AppText
          size="secondary"
          weight={isEmphasized ? 'bold' : 'medium'}
          className={clsx(!isLargeText && 'flex-1 text-right')}
          style={styles.value}>
          {lines.join('\n')}
        </AppText>
      </View>
      {note ? (
        <AppText size="caption" color="unknown">
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({value: {fontVariant: ['tabular-nums']}});
