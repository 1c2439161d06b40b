import Wrench from 'lucide-react-native/icons/wrench';
import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';

import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {ScreenLayout} from './ScreenLayout';

/** Renders outside the navigator, so it cannot use ScreenLayout's `actions`. */
export function CrashFallback({resetErrorBoundary}: FallbackProps) {
  const {t} = useTranslation('errors');
  return (
    <ScreenLayout>
      <EmptyState
        icon={Wrench}
        signColor="unknownFill"
        title={t('crash.title')}
        message={t('crash.message')}
      />
      <Button label={t('crash.restart')} onPress={resetErrorBoundary} />
    </ScreenLayout>
  );
}
