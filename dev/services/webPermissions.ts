import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
} from '@/services/types';

/** Set this localStorage key to preview a denied camera: a file input needs no permission. */
export const CAMERA_BLOCKED_KEY = 'preview.isCameraBlocked';

const STATUS_BY_STATE: Record<PermissionState, PermissionStatus> = {
  granted: 'granted',
  prompt: 'requestable',
  denied: 'blocked',
};

async function checkPermission(
  name: PermissionName,
): Promise<PermissionStatus> {
  if (name === 'camera') {
    return localStorage.getItem(CAMERA_BLOCKED_KEY) ? 'blocked' : 'granted';
  }
  const {state} = await navigator.permissions.query({name: 'geolocation'});
  return STATUS_BY_STATE[state];
}

export const webPermissions: PermissionService = {
  checkPermission,
  async requestPermission(name) {
    if ((await checkPermission(name)) === 'requestable') {
      // A browser shows its prompt only for a position request.
      await new Promise(resolve =>
        navigator.geolocation.getCurrentPosition(resolve, resolve, {
          timeout: 0,
        }),
      );
    }
    return checkPermission(name);
  },
  async openSettings() {
    console.info('On a phone, openSettings opens the settings of the app.');
  },
};
