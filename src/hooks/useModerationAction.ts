import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';

import * as api from '@/api/generated';
import {placeContextAtom} from '@/atoms/placeContext';
import {useAuthenticatedClient} from '@/hooks/useAuthenticatedClient';
import {MODERATION_QUERY_KEY} from '@/hooks/useModerationQueries';
import {useShowToast} from '@/hooks/useShowToast';
import {describeRequestError} from '@/i18n/describeRequestError';
import {refreshPlaces} from '@/offline/placeRefresh';

const REQUESTS = {
  resolve_report: api.resolveReport,
  reject_report: api.rejectReport,
  hide_place: api.hidePlace,
  unhide_place: api.unhidePlace,
  close_place: api.closePlace,
  reopen_place: api.reopenPlace,
  hide_photo: api.hidePhoto,
  unhide_photo: api.unhidePhoto,
  remove_measurement: api.removeMeasurement,
  restore_measurement: api.restoreMeasurement,
  suspend_user: api.suspendUser,
  reinstate_user: api.reinstateUser,
} satisfies Partial<Record<api.ModerationActionKind, unknown>>;

export type ModerationAction = {
  kind: keyof typeof REQUESTS;
  targetId: string;
  /** The place that the action changes, if any. */
  placeId?: string;
};

/** Sends at once, not through the queue: a decision must apply to the evidence on screen. */
export function useModerationAction() {
  const {t} = useTranslation('moderation');
  const client = useAuthenticatedClient();
  const queryClient = useQueryClient();
  const placeContext = useAtomValue(placeContextAtom);
  const showToast = useShowToast();

  return useMutation({
    mutationFn: async ({kind, targetId}: ModerationAction) => {
      await REQUESTS[kind]({client, path: {id: targetId}});
    },
    onSuccess: (_result, {kind, placeId}) => {
      showToast({kind: 'success', title: t(`result.${kind}`)});
      if (placeId) {
        refreshPlaces(placeContext, [placeId]);
      }
    },
    onError: error =>
      showToast({
        kind: 'error',
        title: t('actionFailed'),
        message: describeRequestError(error, t),
      }),
    onSettled: () =>
      queryClient.invalidateQueries({queryKey: MODERATION_QUERY_KEY}),
  });
}
