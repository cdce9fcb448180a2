import type {Day, DayTrip} from '../day/dayQueries';

export interface Slide {
  trip: DayTrip;
  timestamp: number;
  /** A `FileSystem` path. */
  path: string;
}

/** The day's photos that have a file, in order of time. */
export function listSlides(day: Day): Slide[] {
  return day.trips.flatMap(trip =>
    trip.photos.flatMap(({timestamp, localPath}) =>
      localPath === null ? [] : [{trip, timestamp, path: localPath}],
    ),
  );
}
