import * as fc from 'fast-check';
import {z} from 'zod';

import {createFakeServices} from '@test/fakeServices';

import {createPersistedAtom} from './createPersistedAtom';
import {createAppStore} from './services';

const textAtom = createPersistedAtom(
  {key: 'text', version: 1, schema: z.string()},
  'default',
);

it('returns the written value in a new store', async () => {
  await fc.assert(
    fc.property(fc.string({unit: 'grapheme'}), text => {
      const services = createFakeServices();

      createAppStore(services).set(textAtom, text);

      expect(createAppStore(services).get(textAtom)).toBe(text);
    }),
    {seed: 1},
  );
});

it.each([
  '{"version":1,"val',
  'null',
  '{"version":1,"value":7}',
  '{"version":2,"value":"a"}',
])('returns defaultValue when storage holds %s', storedText => {
  const services = createFakeServices();
  services.storage.setItem('text', storedText);

  expect(createAppStore(services).get(textAtom)).toBe('default');
});
