import {QueryClient} from '@tanstack/react-query';
import {atom} from 'jotai';

export const queryClientAtom = atom(
  () =>
    new QueryClient({
      defaultOptions: {
        // networkMode 'always' runs queryFn offline too, so it can fail or read a cache.
        queries: {networkMode: 'always', retry: false, staleTime: 60_000},
        mutations: {networkMode: 'always'},
      },
    }),
);
