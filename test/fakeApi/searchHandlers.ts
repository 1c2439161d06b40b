import type {FakeDatabase, Handler} from './handler';

export function createSearchHandlers(_database: FakeDatabase): Handler[] {
  return [];
}
