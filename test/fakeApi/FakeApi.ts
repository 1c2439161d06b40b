import {createAccountHandlers} from './accountHandlers';
import {createContributionHandlers} from './contributionHandlers';
import {
  FakeApiError,
  type FakeDatabase,
  type FakeRequest,
  type FakeResponse,
  type Handler,
} from './handler';
import {createModerationHandlers} from './moderationHandlers';
import {createOsmHandlers} from './osmHandlers';
import {createPlaceHandlers} from './placeHandlers';
import {createRouteHandlers} from './routeHandlers';
import {createSearchHandlers} from './searchHandlers';
import {createTokenHandlers} from './tokenHandlers';
import {createWriteHandlers} from './writeHandlers';
import {listFixturePlaces} from '../fixtures/places';

const HANDLER_FACTORIES = [
  createAccountHandlers,
  createContributionHandlers,
  createModerationHandlers,
  createOsmHandlers,
  createPlaceHandlers,
  createRouteHandlers,
  createSearchHandlers,
  createTokenHandlers,
  createWriteHandlers,
];

/** An in-memory API, behind an axios adapter in Jest and behind HTTP in dev/. */
export class FakeApi {
  readonly database: FakeDatabase = {
    places: listFixturePlaces(),
    measurements: [],
    photos: [],
    reports: [],
    authorIds: new Map(),
    osmLinkStates: new Map(),
    accountsByAccessToken: new Map(),
    accountsByRefreshToken: new Map(),
  };
  readonly requests: FakeRequest[] = [];

  /** Runs before the handlers. It can delay the response or throw a FakeApiError. */
  interceptRequest: ((request: FakeRequest) => void | Promise<void>) | null =
    null;

  private readonly handlers: Handler[] = HANDLER_FACTORIES.flatMap(
    createHandlers => createHandlers(this.database),
  );

  /** Sets interceptRequest, so that each matching request fails with error. */
  failRequests(method: string, pathname: string, error: Error): void {
    this.interceptRequest = request => {
      if (request.method === method && request.url.pathname === pathname) {
        throw error;
      }
    };
  }

  async handleRequest(request: FakeRequest): Promise<FakeResponse> {
    this.requests.push(request);
    try {
      await this.interceptRequest?.(request);
      return this.dispatchRequest(request);
    } catch (error) {
      if (error instanceof FakeApiError) {
        return {
          status: error.status,
          headers: error.headers,
          body: {code: error.code, detail: error.message},
        };
      }
      throw error;
    }
  }

  private dispatchRequest(request: FakeRequest): FakeResponse {
    for (const handler of this.handlers) {
      const response = handler(request);
      if (response) {
        return response;
      }
    }
    throw new FakeApiError(404, 'not_found');
  }
}
