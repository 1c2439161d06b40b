import {
  FakeApiError,
  type FakeDatabase,
  type FakeRequest,
  type FakeResponse,
  type Handler,
} from './handler';
import {createPlaceHandlers} from './placeHandlers';
import {createSearchHandlers} from './searchHandlers';
import {listFixturePlaces} from '../fixtures/places';

/** An in-memory API, behind an axios adapter in Jest and behind HTTP in dev/. */
export class FakeApi {
  readonly database: FakeDatabase = {places: listFixturePlaces()};
  readonly requests: FakeRequest[] = [];

  /** Runs before the handlers. It can delay the response or throw a FakeApiError. */
  interceptRequest: ((request: FakeRequest) => void | Promise<void>) | null =
    null;

  private readonly handlers: Handler[] = [
    ...createPlaceHandlers(this.database),
    ...createSearchHandlers(this.database),
  ];

  async handleRequest(request: FakeRequest): Promise<FakeResponse> {
    this.requests.push(request);
    try {
      await this.interceptRequest?.(request);
      return this.dispatchRequest(request);
    } catch (error) {
      if (error instanceof FakeApiError) {
        return {
          status: error.status,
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
