import type {
  Account,
  MeasurementRead,
  OsmLinkState,
  PhotoRead,
  PlaceDetail,
  ReportRead,
} from '@/api/generated';

export type FakeRequest = {
  method: string;
  url: URL;
  body: unknown;
  accessToken: string | null;
};

export type FakeResponse = {
  status: number;
  body: unknown;
  headers?: Record<string, string>;
};

/** The data that the handlers of several features share. */
export type FakeDatabase = {
  places: PlaceDetail[];
  measurements: MeasurementRead[];
  photos: PhotoRead[];
  reports: ReportRead[];
  /** The account id of each record's author, by record id. */
  authorIds: Map<string, string>;
  /** By account id. An account without an entry is not linked. */
  osmLinkStates: Map<string, OsmLinkState>;
  accountsByAccessToken: Map<string, Account>;
  accountsByRefreshToken: Map<string, Account>;
};

/** Thrown by a handler to answer with an error. */
export class FakeApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly headers?: Record<string, string>,
  ) {
    super(`fake API answered ${status} ${code}`);
  }
}

/** Returns null when request is for another route. */
export type Handler = (request: FakeRequest) => FakeResponse | null;

/** The shape of the generated `…Data` types. */
type OperationData = {url: string; path?: unknown; body?: unknown};

type HandlerInput<Data extends OperationData> = {
  path: Data['path'];
  body: Data['body'];
  query: URLSearchParams;
  accessToken: string | null;
};

export function defineHandler<Data extends OperationData, ResponseBody>(
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
  urlTemplate: Data['url'],
  createResponseBody: (input: HandlerInput<Data>) => ResponseBody,
): Handler {
  const pathPattern = new RegExp(
    `^${urlTemplate.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`,
  );
  return request => {
    const match = pathPattern.exec(request.url.pathname);
    if (request.method !== method || match === null) {
      return null;
    }
    const body = createResponseBody({
      path: match.groups,
      body: request.body,
      query: request.url.searchParams,
      accessToken: request.accessToken,
    });
    return {status: body === undefined ? 204 : 200, body};
  };
}
