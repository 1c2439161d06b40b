import type {FakeDatabase, Handler} from './handler';

export function createModerationHandlers(_database: FakeDatabase): Handler[] {
  return [];
}
