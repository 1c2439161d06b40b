import type {FakeDatabase, Handler} from './handler';

export function createAccountHandlers(_database: FakeDatabase): Handler[] {
  return [];
}
