import type {FakeDatabase, Handler} from './handler';

export function createRouteHandlers(_database: FakeDatabase): Handler[] {
  return [];
}
