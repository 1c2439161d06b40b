import {useAtomValue, useStore} from 'jotai';
import {useEffect, useEffectEvent, useState} from 'react';
import {z} from 'zod';

import {connectivityAtom} from '@/atoms/connectivity';
import {createPersistedAtom} from '@/atoms/createPersistedAtom';
import type {Camera} from '@/domain/camera';

export const lastCameraAtom = createPersistedAtom<Camera | null>(
  {
    key: 'lastCamera',
    version: 1,
    schema: z.object({
      center: z.object({lat: z.number(), lng: z.number()}),
      zoom: z.number(),
    }),
  },
  null,
);

/** Stores camera. After an offline launch, calls onRestore once with the previous session's. */
export function useLastCamera(
  camera: Camera | null,
  onRestore: (lastCamera: Camera) => void,
): void {
  const store = useStore();
  const connectivity = useAtomValue(connectivityAtom);
  const [lastCamera] = useState(() => store.get(lastCameraAtom));

  const restoreCamera = useEffectEvent(() => {
    if (lastCamera && connectivity === 'offline') {
      onRestore(lastCamera);
    }
  });
  const isReady = camera !== null && connectivity !== 'unknown';
  useEffect(() => {
    if (isReady) {
      restoreCamera();
    }
  }, [isReady]);

  useEffect(() => {
    if (!camera) {
      return;
    }
    try {
      store.set(lastCameraAtom, {center: camera.center, zoom: camera.zoom});
    } catch {
      // Full storage must not crash the map.
    }
  }, [camera, store]);
}
