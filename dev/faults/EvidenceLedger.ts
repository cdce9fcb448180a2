import {reaction} from 'mobx';

import type {Services} from '../../src/app/createServices';
import {SEGMENT_DIRECTORY} from '../../src/features/storage/mediaDirectories';
import {probeVideo} from '../../src/features/video/probeVideo';
import type {FakePlatform} from '../fakes/createFakePlatform';
import {FakeFileSystem, type StoredFile} from '../fakes/FakeFileSystem';

/** The triggers commit and roll back with the app's own writes, and the app never deletes their rows. */
const AUDIT_STATEMENTS = [
  'CREATE TABLE audit_log (kind TEXT, key TEXT)',
  `CREATE TRIGGER audit_point AFTER INSERT ON track_tail_points BEGIN
    INSERT INTO audit_log VALUES ('point', NEW.trip_id || '/' || NEW.timestamp); END`,
  `CREATE TRIGGER audit_event AFTER INSERT ON trip_events BEGIN
    INSERT INTO audit_log VALUES ('event', NEW.id); END`,
  `CREATE TRIGGER audit_protection AFTER UPDATE ON video_segments WHEN NEW.is_protected BEGIN
    INSERT INTO audit_log VALUES ('protected_file', OLD.local_path); END`,
];

type EvidenceKind = 'point' | 'event' | 'protected_file';

/** A playable file that the camera wrote, whether or not it still exists. */
export interface Footage {
  path: string;
  tripId: string | undefined;
  fromTimestamp: number;
  toTimestamp: number;
}

export function getPointKey(tripId: string, timestamp: number): string {
  return `${tripId}/${timestamp}`;
}

/** Records the evidence that came into being during a shift, apart from the app's own accounts of it. */
export class EvidenceLedger {
  /** The events that the driver asked to delete. A kill may have prevented the deletion. */
  readonly deletedEventIds = new Set<string>();
  /** What the running process has accepted. Only a kill may lose it before its commit. */
  private acceptedKeys: {kind: EvidenceKind; key: string}[] = [];
  private readonly cameraFiles = new Map<
    string,
    Pick<Footage, 'tripId' | 'fromTimestamp'> & {file: StoredFile}
  >();

  /** Call it once, after the first launch has created the tables. */
  async installAuditLog({database}: Services): Promise<void> {
    for (const statement of AUDIT_STATEMENTS) {
      await database.executeQuery(statement);
    }
  }

  /** Call it after each launch. */
  observeProcess({fileSystem}: FakePlatform, services: Services): void {
    const {eventRecorder, recorder, recordingNotifier} = services;
    this.acceptedKeys = [];
    recordingNotifier.subscribe('pointAccepted', ({trip, point}) => {
      this.acceptedKeys.push({kind: 'point', key: getPointKey(trip.id, point.timestamp)});
    });
    reaction(
      () => eventRecorder.notice,
      notice => notice && this.acceptedKeys.push({kind: 'event', key: notice.id}),
    );
    fileSystem.changes.subscribe(path => {
      const file = fileSystem.files.get(path);
      if (file && path.startsWith(SEGMENT_DIRECTORY) && !this.cameraFiles.has(path)) {
        const start = {tripId: recorder.trip?.id, fromTimestamp: recorder.getTimestamp()};
        this.cameraFiles.set(path, {...start, file});
      }
    });
  }

  /** The keys of what any process committed, and of what the last process accepted. */
  async listExpectedKeys({database}: Services, kind: EvidenceKind): Promise<string[]> {
    const committedRows = await database.executeQuery<{key: string}>(
      'SELECT key FROM audit_log WHERE kind = ?',
      [kind],
    );
    const rows = [...committedRows, ...this.acceptedKeys.filter(row => row.kind === kind)];
    return [...new Set(rows.map(row => row.key))];
  }

  async listFootage(): Promise<Footage[]> {
    const footage: Footage[] = [];
    for (const [path, {file, tripId, fromTimestamp}] of this.cameraFiles) {
      const probe = await probeVideo(new FakeFileSystem(new Map([[path, file]])), path);
      if (probe.status === 'playable') {
        const toTimestamp = fromTimestamp + probe.durationS * 1000;
        footage.push({path, tripId, fromTimestamp, toTimestamp});
      }
    }
    return footage;
  }
}
