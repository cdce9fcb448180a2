import type {Route} from '../tracks/route';
import {sumTrackStatistics, type TrackStatistics} from '../tracks/trackStatistics';
import type {VehicleType} from '../vehicleType';

/** All that a link reveals of one trip. */
export interface SharedTrip {
  vehicleType: VehicleType;
  /** Never empty. There are several when the trip passes through a hidden end on its way. */
  routes: Route[];
  /** Of the points in `routes` only. */
  statistics: TrackStatistics;
}

export interface SharedTotals extends TrackStatistics {
  /** The vehicle of the longest trip, which decides the units and the speed colours. */
  vehicleType: VehicleType;
  routes: Route[];
}

export function sumSharedTrips(trips: readonly SharedTrip[]): SharedTotals {
  const [longestTrip] = [...trips].sort(
    (left, right) => right.statistics.distanceM - left.statistics.distanceM,
  );
  return {
    ...sumTrackStatistics(trips.map(trip => trip.statistics)),
    vehicleType: longestTrip?.vehicleType ?? 'car',
    routes: trips.flatMap(trip => trip.routes),
  };
}
