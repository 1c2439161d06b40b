// `npm run dev:fake-api -- --delay-ms=2000 --status=503`
import {parseArgs} from 'node:util';
import {z} from 'zod';

import {API_HOST, API_PORT, API_URL} from '../addresses.mts';
import {createFakeApiServer, switchesSchema} from '../fakeApiServer';

const {values} = parseArgs({
  options: {'delay-ms': {type: 'string'}, status: {type: 'string'}},
});
const switches = switchesSchema.safeParse({
  delayMs: values['delay-ms'],
  status: values.status,
});
if (!switches.success) {
  console.error(z.prettifyError(switches.error));
  process.exit(1);
}

createFakeApiServer(switches.data)
  .on('error', ({message}) => {
    console.error(`${message}: set API_PORT to a free port.`);
    process.exit(1);
  })
  .listen(API_PORT, API_HOST, () => console.log(`Fake API: ${API_URL}`));
