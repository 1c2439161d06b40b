import {Platform} from 'react-native';
import {
  checkMultiple,
  type PermissionStatus as NativeStatus,
  openSettings,
  type Permission,
  PERMISSIONS,
  requestMultiple,
} from 'react-native-permissions';

import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
} from '../types';

const IOS_PERMISSIONS: Record<PermissionName, Permission[]> = {
  location: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
  camera: [PERMISSIONS.IOS.CAMERA],
};

const ANDROID_PERMISSIONS: Record<PermissionName, Permission[]> = {
  // Android 12+ requires both in one request, and the user may grant only the second.
  location: [
    PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
    PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
  ],
  camera: [PERMISSIONS.ANDROID.CAMERA],
};

function listPermissions(name: PermissionName): Permission[] {
  return (Platform.OS === 'ios' ? IOS_PERMISSIONS : ANDROID_PERMISSIONS)[name];
}

function mergeStatuses(
  statusByPermission: Record<string, NativeStatus>,
): PermissionStatus {
  const statuses = Object.values(statusByPermission);
  if (statuses.includes('granted')) {
    return 'granted';
  }
  return statuses.includes('denied') ? 'requestable' : 'blocked';
}

export const nativePermissions: PermissionService = {
  checkPermission: async name =>
    mergeStatuses(await checkMultiple(listPermissions(name))),
  requestPermission: async name =>
    mergeStatuses(await requestMultiple(listPermissions(name))),
  openSettings: () => openSettings('application'),
};
