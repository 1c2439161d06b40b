import licenses from '@/assets/licenses.json';

import {dependencies} from '../../../package.json';

it('lists every dependency (npm run generate:licenses updates the list)', () => {
  const listedNames = licenses.map(entry => entry.name);

  expect(
    Object.keys(dependencies).filter(name => !listedNames.includes(name)),
  ).toEqual([]);
});
