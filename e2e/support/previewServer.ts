import {readFileSync, statSync} from 'node:fs';
import {
  createServer,
  type IncomingMessage,
  request as createRequest,
  type Server,
  type ServerResponse,
} from 'node:http';
import {connect} from 'node:net';
import path from 'node:path';
import {type Duplex, pipeline} from 'node:stream';

export const PREVIEW_BUILD_DIRECTORY = path.resolve('build/preview');

// The browser detects the type of a font or an image from its content.
const CONTENT_TYPE_BY_EXTENSION: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.mjs': 'text/javascript',
};

function getApiPath({url = ''}: IncomingMessage): string {
  return url.replace(/^\/api\//, '/');
}

/** Sends index.html for a path that is not a file, such as a deep link. */
function sendFile({url = ''}: IncomingMessage, response: ServerResponse) {
  const {pathname} = new URL(url, 'http://localhost');
  const requestedPath = path.join(PREVIEW_BUILD_DIRECTORY, pathname);
  const filePath = statSync(requestedPath, {throwIfNoEntry: false})?.isFile()
    ? requestedPath
    : path.join(PREVIEW_BUILD_DIRECTORY, 'index.html');
  response.setHeader(
    'content-type',
    CONTENT_TYPE_BY_EXTENSION[path.extname(filePath)] ??
      'application/octet-stream',
  );
  response.end(readFileSync(filePath));
}

function proxyRequest(
  apiUrl: URL,
  request: IncomingMessage,
  response: ServerResponse,
) {
  const {method, headers} = request;
  const apiRequest = createRequest(
    apiUrl,
    // Without an agent: the API can close an idle connection just as it is reused.
    {method, headers, path: getApiPath(request), agent: false},
    apiResponse => {
      response.writeHead(apiResponse.statusCode!, apiResponse.headers);
      apiResponse.pipe(response);
    },
  );
  apiRequest.on('error', () => response.destroy());
  response.on('close', () => apiRequest.destroy());
  request.pipe(apiRequest);
}

function proxyWebSocket(apiUrl: URL, request: IncomingMessage, socket: Duplex) {
  const apiSocket = connect(Number(apiUrl.port), apiUrl.hostname);
  const headerLines = Object.entries(request.headers).map(
    ([name, value]) => `${name}: ${value}\r\n`,
  );
  apiSocket.write(
    `GET ${getApiPath(request)} HTTP/1.1\r\n${headerLines.join('')}\r\n`,
  );
  // A page that closes resets socket, and pipeline then destroys both.
  pipeline(socket, apiSocket, socket, () => {});
}

/**
 * Serves the preview build with the proxy routes of vite.config.mts. Each worker
 * needs its own apiUrl, and `vite preview` allows one process for each project.
 */
export function createPreviewServer(apiUrl: URL): Server {
  return createServer((request, response) =>
    /^\/(api|dev)\//.test(request.url ?? '')
      ? proxyRequest(apiUrl, request, response)
      : sendFile(request, response),
  ).on('upgrade', (request, socket) => proxyWebSocket(apiUrl, request, socket));
}
