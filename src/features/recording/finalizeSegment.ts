import type {QueryExecutor} from '../../database/Database';
import type {FileSystem} from '../../platform/fileSystem';
import {probeVideo} from '../video/probeVideo';
import type {VideoSegment} from './entities';
import {deleteSegmentRow, findSegment, saveSegment} from './segmentQueries';

/** An unplayable file of at most this size was closed before its first frame. */
const MAX_HEADER_BYTES = 4096;

/** A segment whose recorder has been created. */
export type OpenSegment = VideoSegment & {localPath: string};

/**
 * Stores the real duration, size and state of a closed or abandoned file. An unplayable file is
 * kept, since a repair tool may still read it. Returns `null` when nothing was ever written.
 */
export async function finalizeSegment(
  database: QueryExecutor,
  fileSystem: FileSystem,
  segment: OpenSegment,
): Promise<VideoSegment | null> {
  const probe = await probeVideo(fileSystem, segment.localPath);
  if (probe.status === 'playable') {
    const {durationS, sizeBytes} = probe;
    await saveSegment(database, {...segment, state: 'complete', durationS, sizeBytes});
  } else if (probe.status === 'damaged' && probe.sizeBytes > MAX_HEADER_BYTES) {
    await saveSegment(database, {...segment, state: 'damaged', sizeBytes: probe.sizeBytes});
  } else {
    await fileSystem.deleteFile(segment.localPath);
    await deleteSegmentRow(database, segment.id);
  }
  return findSegment(database, segment.id);
}
