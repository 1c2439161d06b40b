import type {Services} from '@/services/types';

import {webLinks} from './webLinks';
import {webLocation} from './webLocation';
import {webNetwork} from './webNetwork';
import {webPermissions} from './webPermissions';
import {webSharing} from './webSharing';
import {webStorage} from './webStorage';

export function createWebServices(): Services {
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
    deviceLanguageTags: navigator.languages,
    initialWindowMetrics: null,
    MapView: () => null,
  };
}
