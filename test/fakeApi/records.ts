import type {PlaceDetail} from '@/api/generated';
import {
  applyMeasurement,
  EMPTY_MEASUREMENT,
} from '@/offline/queue/applyMeasurement';

import {FakeApiError, type FakeDatabase} from './handler';
import {authenticateRequest} from './tokenHandlers';

type StoredRecord = {id: string; placeId?: string};
type RecordRequest = {path: {id: string}; accessToken: string | null};

/** Recalculates the fields of place that depend on one kind of record. */
export type RefreshPlace = (database: FakeDatabase, place: PlaceDetail) => void;

export const refreshMeasurements: RefreshPlace = (database, place) => {
  const measurements = database.measurements.filter(
    ({placeId, status}) => placeId === place.id && status === 'active',
  );
  place.currentMeasurement = measurements.reduce(
    (current, measurement) =>
      applyMeasurement(current, measurement.measuredAt, measurement),
    EMPTY_MEASUREMENT,
  );
  place.contributorCount = new Set(
    measurements.map(({id}) => database.authorIds.get(id)),
  ).size;
  place.lastVerifiedAt = measurements.at(-1)?.measuredAt ?? null;
};

export const refreshPhotos: RefreshPlace = (database, place) => {
  place.photos = database.photos.filter(
    ({placeId, status}) => placeId === place.id && status === 'active',
  );
  place.thumbnailPhotoId = place.photos[0]?.id ?? null;
};

export const refreshReports: RefreshPlace = (database, place) => {
  const reports = database.reports.filter(
    ({placeId, status}) => placeId === place.id && status === 'open',
  );
  place.isDisputed =
    new Set(reports.map(({id}) => database.authorIds.get(id))).size >= 3;
  place.isMeasurementQuestioned = reports.some(
    ({reason}) => reason === 'wrong_measurement',
  );
};

/** The idempotency and ownership rules that all four kinds of record share. */
export class RecordTable<Row extends StoredRecord> {
  /** As on the server, a create that arrives after its delete is refused. */
  private readonly deletedIds = new Set<string>();

  constructor(
    private readonly database: FakeDatabase,
    private readonly listRows: () => Row[],
    private readonly refreshPlace?: RefreshPlace,
  ) {}

  insertRow(row: Row, accessToken: string | null): Row {
    const account = authenticateRequest(this.database, accessToken);
    const existingRow = this.findRow(row.id);
    if (existingRow) {
      return existingRow;
    }
    if (this.deletedIds.has(row.id)) {
      throw new FakeApiError(409, 'contribution_deleted');
    }
    if (row.placeId && !this.findPlace(row)) {
      throw new FakeApiError(404, 'place_not_found');
    }
    this.listRows().push(row);
    this.database.authorIds.set(row.id, account.id);
    return this.refreshPlaceOf(row);
  }

  updateRow({path, accessToken}: RecordRequest, changes: Partial<Row>): Row {
    this.checkOwnership(path.id, accessToken);
    const row = this.findRow(path.id);
    if (!row) {
      throw new FakeApiError(404, 'not_found');
    }
    return this.refreshPlaceOf(Object.assign(row, changes));
  }

  deleteRow({path, accessToken}: RecordRequest): void {
    this.checkOwnership(path.id, accessToken);
    this.deletedIds.add(path.id);
    const row = this.findRow(path.id);
    if (row) {
      this.listRows().splice(this.listRows().indexOf(row), 1);
      this.refreshPlaceOf(row);
    }
  }

  private findRow(id: string): Row | undefined {
    return this.listRows().find(row => row.id === id);
  }

  private findPlace(row: Row): PlaceDetail | undefined {
    return this.database.places.find(({id}) => id === row.placeId);
  }

  private checkOwnership(id: string, accessToken: string | null): void {
    const account = authenticateRequest(this.database, accessToken);
    const isAllowed =
      account.role === 'moderator' ||
      this.database.authorIds.get(id) === account.id;
    if (this.findRow(id) && !isAllowed) {
      throw new FakeApiError(403, 'not_owner');
    }
  }

  private refreshPlaceOf(row: Row): Row {
    const place = this.findPlace(row);
    if (place) {
      this.refreshPlace?.(this.database, place);
    }
    return row;
  }
}
