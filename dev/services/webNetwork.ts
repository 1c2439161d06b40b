import type {Connectivity, NetworkService} from '@/services/types';

function getConnectivity(): Connectivity {
  return navigator.onLine ? 'online' : 'offline';
}

export const webNetwork: NetworkService = {
  getConnectivity,
  addListener(listener) {
    const notifyListener = () => listener(getConnectivity());
    window.addEventListener('online', notifyListener);
    window.addEventListener('offline', notifyListener);
    return () => {
      window.removeEventListener('online', notifyListener);
      window.removeEventListener('offline', notifyListener);
    };
  },
};
