import type {Services} from '@/services/types';
import {standardWebSockets} from '@/services/webSocket';

import {WebCachedImage} from './WebCachedImage';
import {createWebFiles} from './webFiles';
import {webImageResizer} from './webImageResizer';
import {webLinks} from './webLinks';
import {webLocation} from './webLocation';
import {webNetwork} from './webNetwork';
import {webPasskeys} from './webPasskeys';
import {webPermissions} from './webPermissions';
import {webPhotoPicker} from './webPhotoPicker';
import {webSharing} from './webSharing';
import {webStorage} from './webStorage';
import {webTokenStore} from './webTokenStore';
import {WebMapView} from '../map/WebMapView';

export async function createWebServices(): Promise<Services> {
  return {
    // vite.config.mts proxies /api to the API.
    api: {baseUrl: `${window.location.origin}/api`},
    storage: webStorage,
    network: webNetwork,
    permissions: webPermissions,
    location: webLocation,
    sharing: webSharing,
    links: webLinks,
    // reportError logs to the console and fails a Playwright test.
    crashReporter: {recordError: error => window.reportError(error)},
    tokenStore: webTokenStore,
    passkeys: webPasskeys,
    photoPicker: webPhotoPicker,
    imageResizer: webImageResizer,
    files: await createWebFiles(),
    webSockets: standardWebSockets,
    deviceLanguageTags: navigator.languages,
    initialWindowMetrics: null,
    CachedImage: WebCachedImage,
    MapView: WebMapView,
  };
}
