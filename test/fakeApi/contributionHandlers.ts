import type {FakeDatabase, Handler} from './handler';

export function createContributionHandlers(_database: FakeDatabase): Handler[] {
  return [];
}
