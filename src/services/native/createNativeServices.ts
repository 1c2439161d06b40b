import Config from 'react-native-config';
import {getLocales} from 'react-native-localize';
import {initialWindowMetrics} from 'react-native-safe-area-context';

import type {Services} from '../types';
import {standardWebSockets} from '../webSocket';
import {NativeCachedImage} from './NativeCachedImage';
import {createNativeCrashReporter} from './nativeCrashReporter';
import {nativeFiles} from './nativeFiles';
import {nativeImageResizer} from './nativeImageResizer';
import {nativeLinks} from './nativeLinks';
import {nativeLocation} from './nativeLocation';
import {NativeMapView} from './NativeMapView';
import {createNativeNetwork} from './nativeNetwork';
import {nativePasskeys} from './nativePasskeys';
import {nativePermissions} from './nativePermissions';
import {nativePhotoPicker} from './nativePhotoPicker';
import {nativeSharing} from './nativeSharing';
import {createNativeStorage} from './nativeStorage';
import {createNativeTokenStore} from './nativeTokenStore';
import {parseApiUrl} from './parseApiUrl';

export function createNativeServices(): Services {
  // First, so that it reports an error in the rest of the start-up.
  const crashReporter = createNativeCrashReporter();
  const baseUrl = parseApiUrl(Config.API_URL);
  const storage = createNativeStorage();
  return {
    api: {baseUrl},
    storage,
    network: createNativeNetwork(baseUrl),
    permissions: nativePermissions,
    location: nativeLocation,
    sharing: nativeSharing,
    links: nativeLinks,
    crashReporter,
    tokenStore: createNativeTokenStore(storage),
    passkeys: nativePasskeys,
    photoPicker: nativePhotoPicker,
    imageResizer: nativeImageResizer,
    files: nativeFiles,
    webSockets: standardWebSockets,
    // A getter: after a language change, Android remounts App with the same services.
    get deviceLanguageTags() {
      return getLocales().map(({languageTag}) => languageTag);
    },
    initialWindowMetrics,
    CachedImage: NativeCachedImage,
    MapView: NativeMapView,
  };
}
