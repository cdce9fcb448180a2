import type {VideoSegment} from '../recording/entities';

/**
 * The segments as the user can play them. One whose file is gone is `complete` while its light
 * copy is in `storedIds`; one that only the cloud ever had is left out once that copy is gone.
 */
export function applyCloudCopies(
  segments: readonly VideoSegment[],
  storedIds: ReadonlySet<string>,
): VideoSegment[] {
  return segments.flatMap((segment): VideoSegment[] => {
    if (segment.localPath !== null) {
      return [segment];
    }
    if (storedIds.has(segment.id)) {
      return [{...segment, state: 'complete', isProtected: false}];
    }
    return segment.state === 'complete' ? [] : [segment];
  });
}
