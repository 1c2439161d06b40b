import {atomWithLazy} from 'jotai/utils';

import {convertToBelgianTime} from '@/domain/belgianTime';

const REFRESH_INTERVAL_MS = 30_000;

/** One timer for every component that shows an opening status. */
export const belgianTimeAtom = atomWithLazy(() =>
  convertToBelgianTime(new Date()),
);

belgianTimeAtom.onMount = setTime => {
  const refreshTime = () => setTime(convertToBelgianTime(new Date()));
  refreshTime();
  const timer = setInterval(refreshTime, REFRESH_INTERVAL_MS);
  return () => clearInterval(timer);
};
