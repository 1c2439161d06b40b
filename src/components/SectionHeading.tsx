import clsx from 'clsx';
import {View} from 'react-native';

import {AppText} from './AppText';
import {Button, type ButtonAction} from './Button';

type Props = {
  title: string;
  action?: ButtonAction & {accessibilityLabel?: string};
  className?: string;
};

export function SectionHeading({title, action, className}: Props) {
  return (
    <View
      className={clsx(
        'min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3',
        className,
      )}>
      <AppText role="heading" size="heading" weight="bold" className="shrink">
        {title}
      </AppText>
      {action && <Button variant="text" {...action} />}
    </View>
  );
}
