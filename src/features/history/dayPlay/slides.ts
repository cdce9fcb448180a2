import type {DayPhoto} from '../../recording/entities';
import type {Day, DayTrip} from '../day/dayQueries';

export interface Slide extends DayPhoto {
  trip: DayTrip;
}

/** The day's photos, in order of time. */
export function listSlides(day: Day): Slide[] {
  return day.trips.flatMap(trip => trip.photos.map(photo => ({...photo, trip})));
}
