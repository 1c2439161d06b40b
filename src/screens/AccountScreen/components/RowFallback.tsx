import {useTranslation} from 'react-i18next';

import {Notice} from '@/components/Notice';
import {Skeleton} from '@/components/Skeleton';
import {SkeletonGroup} from '@/components/SkeletonGroup';
import {describeAuthError} from '@/i18n/describeAuthError';

type Props = {error: Error | null; errorTitle: string; onRetry: () => void};

/** Replaces the rows of a query without data: its error, or else a skeleton. */
export function RowFallback({error, errorTitle, onRetry}: Props) {
  const {t} = useTranslation();
  return error ? (
    <Notice
      isAnnounced
      tone="warning"
      title={errorTitle}
      message={describeAuthError(error, t)}
      action={{label: t('retry'), onPress: onRetry}}
      className="my-2.5"
    />
  ) : (
    <SkeletonGroup className="gap-2 py-3">
      <Skeleton className="h-5 w-2/3" />
      <Skeleton className="h-4 w-1/2" />
    </SkeletonGroup>
  );
}
