import {createServer, type IncomingMessage, type Server} from 'node:http';
import {arrayBuffer} from 'node:stream/consumers';
import {setTimeout} from 'node:timers/promises';
import {z} from 'zod';

import {FakeApi} from '@test/fakeApi/FakeApi';
import {
  FakeApiError,
  type FakeRequest,
  type FakeResponse,
} from '@test/fakeApi/handler';

export const switchesSchema = z.strictObject({
  delayMs: z.coerce.number().int().min(0).max(600_000).default(0),
  /** The error status of every response. */
  status: z.coerce
    .number()
    .int()
    .refine(
      status =>
        status === 401 || status === 403 || (status >= 500 && status <= 599),
      'status must be 401, 403 or 5xx',
    )
    .optional(),
});

type Switches = z.infer<typeof switchesSchema>;

const ERROR_CODE_BY_STATUS: Record<number, string> = {
  401: 'invalid_token',
  403: 'not_owner',
};

async function readBody(request: IncomingMessage): Promise<unknown> {
  const content = await arrayBuffer(request);
  if (content.byteLength === 0) {
    return undefined;
  }
  const contentType = request.headers['content-type'] ?? '';
  const body = new Response(content, {headers: {'content-type': contentType}});
  return contentType.startsWith('multipart/') ? body.formData() : body.json();
}

async function readRequest(request: IncomingMessage): Promise<FakeRequest> {
  return {
    method: String(request.method),
    url: new URL(String(request.url), 'http://localhost'),
    body: await readBody(request),
    accessToken: request.headers.authorization?.replace('Bearer ', '') ?? null,
  };
}

/** Serves FakeApi over HTTP. PUT /dev/switches replaces the switches. */
export function createFakeApiServer(initialSwitches: Switches): Server {
  let switches = initialSwitches;
  const fakeApi = new FakeApi();
  fakeApi.interceptRequest = async () => {
    const {delayMs, status} = switches;
    await setTimeout(delayMs);
    if (status) {
      throw new FakeApiError(
        status,
        ERROR_CODE_BY_STATUS[status] ?? 'internal_error',
      );
    }
  };

  async function handleRequest(request: FakeRequest): Promise<FakeResponse> {
    if (request.method === 'PUT' && request.url.pathname === '/dev/switches') {
      switches = switchesSchema.parse(request.body);
      return {status: 200, body: switches};
    }
    if (request.url.pathname === '/reachability') {
      return {status: 204, body: undefined};
    }
    return fakeApi.handleRequest(request);
  }

  return createServer(async (request, response) => {
    const {status, body, headers}: FakeResponse = await readRequest(request)
      .then(handleRequest)
      .catch(error => ({
        status: 400,
        body: {code: 'bad_request', detail: String(error)},
      }));
    response.writeHead(status, {
      'content-type': 'application/json',
      ...headers,
    });
    response.end(JSON.stringify(body));
  });
}
