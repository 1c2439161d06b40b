import type {AxiosAdapter} from 'axios';
import type {ComponentType} from 'react';
import type {Metrics} from 'react-native-safe-area-context';

import type {LatLng} from '@/domain/geometry';

import type {PasskeyService, TokenStore} from './credentials';
import type {MapViewProps} from './mapView';
import type {
  CachedImageProps,
  FileStore,
  ImageResizer,
  PhotoPicker,
} from './media';
import type {WebSocketFactory} from './webSocket';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
  listKeys(): string[];
}

export type Connectivity = 'online' | 'offline' | 'unknown';

export interface NetworkService {
  getConnectivity(): Connectivity;
  addListener(listener: (connectivity: Connectivity) => void): Unsubscribe;
}

export type PermissionName = 'location' | 'camera';

/** `requestable`: the system will show its prompt. `blocked`: only Settings can grant it. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export interface PermissionService {
  /** On Android this never returns `blocked`; only requestPermission does. */
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export type LocationFix = LatLng & {accuracyM: number};

export interface LocationService {
  /** Rejects without permission or when no fix arrives before the timeout. */
  getCurrentPosition(): Promise<LocationFix>;
}

export interface SharingService {
  /** Resolves when the user cancels, too. */
  shareText(content: {title: string; message: string}): Promise<void>;
  /** Shares content as a JSON file. Resolves when the user cancels, too. */
  shareJsonFile(fileName: string, content: unknown): Promise<void>;
  /** Deletes the app's copy of a file of shareJsonFile, if it has one. */
  deleteSharedFile(fileName: string): Promise<void>;
}

export interface LinkService {
  /** Rejects when no installed app handles url. */
  openUrl(url: string): Promise<void>;
  /** Opens the device's maps app with directions to destination. */
  openDirections(
    destination: LatLng,
    travelMode: 'walking' | 'driving',
  ): Promise<void>;
  /** Returns the deep link that launched the app, if any. Every call returns the same link. */
  getLaunchUrl(): Promise<string | null>;
  /** Calls listener with each deep link that arrives while the app is running. */
  addUrlListener(listener: (url: string) => void): Unsubscribe;
}

export interface CrashReporter {
  recordError(error: unknown): void;
}

/** Everything that differs between the phone, the preview and the tests. */
export interface Services {
  api: {baseUrl: string; adapter?: AxiosAdapter};
  storage: KeyValueStorage;
  network: NetworkService;
  permissions: PermissionService;
  location: LocationService;
  sharing: SharingService;
  links: LinkService;
  crashReporter: CrashReporter;
  tokenStore: TokenStore;
  passkeys: PasskeyService;
  photoPicker: PhotoPicker;
  imageResizer: ImageResizer;
  files: FileStore;
  webSockets: WebSocketFactory;
  /** BCP 47 tags, in the user's order of preference. */
  deviceLanguageTags: readonly string[];
  initialWindowMetrics: Metrics | null;
  CachedImage: ComponentType<CachedImageProps>;
  MapView: ComponentType<MapViewProps>;
}
