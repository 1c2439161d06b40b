import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ScreenHeader} from '@/components/ScreenHeader';
import {ScreenLayout} from '@/components/ScreenLayout';

export function LinkLayout(props: PropsWithChildren<{actions?: ReactNode}>) {
  const {t} = useTranslation('osm');
  return (
    <ScreenLayout
      header={<ScreenHeader title={t('title')} />}
      contentClassName="gap-4"
      {...props}
    />
  );
}
