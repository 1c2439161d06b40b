import clsx from 'clsx';
import {View} from 'react-native';

import {useAnnouncement} from '@/hooks/useAnnouncement';
import {joinLabels} from '@/i18n/joinLabels';
import {useIsCompactHeight} from '@/theme/useIsCompactHeight';
import {useIsLargeText} from '@/theme/useIsLargeText';

import {AppText} from './AppText';
import {Button, type ButtonAction} from './Button';
import type {IconComponent} from './Icon';
import {StreetIllustration} from './illustrations/StreetIllustration';

type Props = {
  /** Drawn on the sign in the illustration. */
  icon: IconComponent;
  title?: string;
  message: string;
  action?: ButtonAction;
  signColor?: 'accent' | 'unknownFill';
};

/** Fills its parent, which must scroll for large text. Announces itself. */
export function EmptyState({
  icon,
  title,
  message,
  action,
  signColor = 'accent',
}: Props) {
  const isCompactHeight = useIsCompactHeight();
  const isLargeText = useIsLargeText();
  useAnnouncement(joinLabels(title, message));
  return (
    <View
      className={clsx(
        'grow items-center justify-center gap-5 py-8',
        !isLargeText && 'px-5',
      )}>
      {!isCompactHeight && (
        <StreetIllustration icon={icon} signColor={signColor} />
      )}
      <View className="max-w-full gap-1.5">
        {title ? (
          <AppText
            role="heading"
            size="heading"
            weight="bold"
            className="text-center">
            {title}
          </AppText>
        ) : null}
        <AppText color="textSecondary" className="text-center">
          {message}
        </AppText>
      </View>
      {action && <Button {...action} className="min-w-40" />}
    </View>
  );
}
