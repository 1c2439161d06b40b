import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import {View} from 'react-native';

import {joinLabels} from '@/i18n/joinLabels';
import {useIsLargeText} from '@/theme/useIsLargeText';

import {AppPressable} from './AppPressable';
import {Icon} from './Icon';
import {ROW_CLASSES, RowContent, type RowContentProps} from './RowContent';

type Props = Pick<RowContentProps, 'title' | 'subtitle' | 'icon'> & {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  hasDivider?: boolean;
};

/** The whole row is the control. A native Switch inside it would be a nested control. */
export function SwitchRow({
  isChecked,
  onChange,
  hasDivider = false,
  ...content
}: Props) {
  const isLargeText = useIsLargeText();
  return (
    <AppPressable
      role="switch"
      label={joinLabels(content.title, content.subtitle)}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      className={clsx(
        ROW_CLASSES,
        isLargeText && 'flex-wrap',
        hasDivider && 'border-b border-divider',
      )}>
      {isLargeText ? (
        <View className="w-full flex-row">
          <RowContent {...content} />
        </View>
      ) : (
        <RowContent {...content} />
      )}
      <View
        className={clsx(
          'w-[50px] rounded-full p-[3px]',
          isChecked ? 'items-end bg-primary' : 'items-start bg-controlBorder',
        )}>
        <View className="h-6 w-6 items-center justify-center rounded-full bg-background">
          {isChecked && (
            <Icon icon={Check} size={14} color="primary" strokeWidth={3} />
          )}
        </View>
      </View>
    </AppPressable>
  );
}
