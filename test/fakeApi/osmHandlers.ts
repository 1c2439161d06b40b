import type {FakeDatabase, Handler} from './handler';

export function createOsmHandlers(_database: FakeDatabase): Handler[] {
  return [];
}
