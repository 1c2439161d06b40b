import {BRUSSELS_CENTER} from '@/domain/geometry';
import type {
  Connectivity,
  LinkService,
  NetworkService,
  PermissionName,
  PermissionService,
  PermissionStatus,
  Services,
} from '@/services/types';

import {createAxiosAdapter} from './fakeApi/axiosAdapter';
import {FakeApi} from './fakeApi/FakeApi';
import {FakePasskeys, FakeTokenStore} from './fakeCredentials';
import {FakeMapView} from './FakeMapView';
import {
  FakeCachedImage,
  FakeFileStore,
  FakeImageResizer,
  FakePhotoPicker,
} from './fakeMedia';
import {FakeStorage} from './FakeStorage';
import {FakeWebSockets} from './fakeWebSockets';

class FakeNetwork implements NetworkService {
  private connectivity: Connectivity = 'online';
  private readonly listeners = new Set<(connectivity: Connectivity) => void>();

  getConnectivity() {
    return this.connectivity;
  }

  setConnectivity(connectivity: Connectivity) {
    this.connectivity = connectivity;
    this.listeners.forEach(listener => listener(connectivity));
  }

  addListener(listener: (connectivity: Connectivity) => void) {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }
}

/** Behaves as Android does: only a request reports `blocked`. */
class FakePermissions implements PermissionService {
  /** What the user answers to the system prompt. */
  readonly answers: Record<PermissionName, PermissionStatus> = {
    location: 'granted',
    camera: 'granted',
  };
  readonly openSettings = jest.fn().mockResolvedValue(undefined);
  private readonly requestedNames = new Set<PermissionName>();

  async checkPermission(name: PermissionName): Promise<PermissionStatus> {
    const isGranted =
      this.requestedNames.has(name) && this.answers[name] === 'granted';
    return isGranted ? 'granted' : 'requestable';
  }

  async requestPermission(name: PermissionName) {
    this.requestedNames.add(name);
    return this.answers[name];
  }
}

class FakeLinks implements LinkService {
  readonly openUrl = jest.fn().mockResolvedValue(undefined);
  readonly openDirections = jest.fn().mockResolvedValue(undefined);
  readonly getLaunchUrl = jest.fn().mockResolvedValue(null);
  private readonly listeners = new Set<(url: string) => void>();

  addUrlListener(listener: (url: string) => void) {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  emitUrl(url: string) {
    this.listeners.forEach(listener => listener(url));
  }
}

export function createFakeServices() {
  const fakeApi = new FakeApi();
  const network = new FakeNetwork();
  const services = {
    api: {
      baseUrl: 'http://api.test',
      adapter: createAxiosAdapter(fakeApi, network),
    },
    storage: new FakeStorage(),
    network,
    permissions: new FakePermissions(),
    location: {
      getCurrentPosition: jest
        .fn()
        .mockResolvedValue({...BRUSSELS_CENTER, accuracyM: 5}),
    },
    sharing: {
      shareText: jest.fn().mockResolvedValue(undefined),
      shareJsonFile: jest.fn().mockResolvedValue(undefined),
      deleteSharedFile: jest.fn().mockResolvedValue(undefined),
    },
    links: new FakeLinks(),
    crashReporter: {recordError: jest.fn()},
    tokenStore: new FakeTokenStore(),
    passkeys: new FakePasskeys(),
    photoPicker: new FakePhotoPicker(),
    imageResizer: new FakeImageResizer(),
    files: new FakeFileStore(network),
    webSockets: new FakeWebSockets(),
    deviceLanguageTags: ['en-GB'],
    initialWindowMetrics: {
      frame: {x: 0, y: 0, width: 390, height: 844},
      insets: {top: 47, right: 0, bottom: 34, left: 0},
    },
    CachedImage: FakeCachedImage,
    MapView: FakeMapView,
  } satisfies Services;
  return {...services, fakeApi};
}

export type FakeServices = ReturnType<typeof createFakeServices>;
