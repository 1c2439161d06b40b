import type * as api from '@/api/generated';

import {defineHandler, type FakeDatabase, type Handler} from './handler';
import {fixtureAddress} from './searchHandlers';
import {authenticateRequest} from './tokenHandlers';

type Contribution = api.ContributionList['items'][number];

export const FAKE_PAGE_SIZE = 5;

/** Newest first. */
function listOwnContributions(
  database: FakeDatabase,
  accountId: string,
): Contribution[] {
  const recordsByKind = {
    place: database.places,
    measurement: database.measurements,
    photo: database.photos,
    report: database.reports,
  };
  return Object.entries(recordsByKind)
    .flatMap(([kind, records]) =>
      records.flatMap(record => {
        const {id, status, createdAt} = record;
        const placeId = 'placeId' in record ? record.placeId : id;
        const place = database.places.find(other => other.id === placeId);
        return place && database.authorIds.get(id) === accountId
          ? [{id, kind, status, createdAt, place, record} as Contribution]
          : [];
      }),
    )
    .sort((first, second) => second.createdAt.localeCompare(first.createdAt));
}

export function createContributionHandlers(database: FakeDatabase): Handler[] {
  return [
    defineHandler<api.GetNearestAddressData, api.SearchResult>(
      'GET',
      '/addresses/nearest',
      () => fixtureAddress,
    ),
    defineHandler<api.ListContributionsData, api.ContributionList>(
      'GET',
      '/contributions',
      ({query, accessToken}) => {
        const account = authenticateRequest(database, accessToken);
        const contributions = listOwnContributions(database, account.id);
        const counts = {place: 0, measurement: 0, photo: 0, report: 0};
        contributions.forEach(({kind}) => counts[kind]++);
        const items = contributions.filter(
          ({kind}) => kind === (query.get('kind') ?? kind),
        );
        const startIndex = Number(query.get('cursor'));
        const endIndex = startIndex + FAKE_PAGE_SIZE;
        return {
          items: items.slice(startIndex, endIndex),
          nextCursor: endIndex < items.length ? String(endIndex) : null,
          counts,
        };
      },
    ),
  ];
}
