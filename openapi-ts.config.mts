import {defineConfig} from '@hey-api/openapi-ts';

export default defineConfig({
  // Without the leading ./ the generator reads the path as a hosted project's name.
  input: './server/openapi.json',
  output: 'src/api/generated',
  plugins: [
    {name: '@hey-api/client-axios', throwOnError: true},
    {name: 'zod', dates: {offset: true}},
    // client: false makes each call take the client from useApiClient.
    {name: '@hey-api/sdk', client: false, validator: {response: true}},
  ],
});
