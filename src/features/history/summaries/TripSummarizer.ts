import {makeAutoObservable, runInAction} from 'mobx';

import {SerialQueue} from '../../../concurrency/SerialQueue';
import type {Database} from '../../../database/Database';
import type {Clock} from '../../../platform/clock';
import {listTailPoints} from '../../recording/trackQueries';
import {forEachTrackPage} from '../forEachTrackPage';
import {listTripDays} from './localDays';
import {listStaleTrips, saveTripSummaries, type StaleTrip} from './summaryQueries';
import {TripDayBuilder} from './TripDayBuilder';

/** Keeps the `trip_days` table, from which the history screens read, in step with the trips. */
export class TripSummarizer {
  /** Increases whenever a trip's summaries have been written. */
  revision = 0;
  /** The last refresh could not write some trip, which is therefore missing from the history. */
  hasFailed = false;
  private readonly queue = new SerialQueue();
  /** Lets a refresh of the running trip read only the points since the last one. */
  private runningTrip: {id: string; builder: TripDayBuilder} | null = null;

  constructor(
    private readonly database: Database,
    private readonly clock: Pick<Clock, 'getTimestamp'>,
  ) {
    makeAutoObservable<this, 'runningTrip'>(this, {runningTrip: false});
  }

  /** Summarizes every trip that has changed, the running one included. Never rejects. */
  refreshSummaries(): Promise<void> {
    return this.queue.enqueueOperation(async () => {
      let hasFailed = false;
      const reportFailure = (error: unknown): [] => {
        console.warn('Summarizing trips failed', error);
        hasFailed = true;
        return [];
      };
      for (const trip of await listStaleTrips(this.database).catch(reportFailure)) {
        await this.summarizeTrip(trip).catch(reportFailure);
      }
      runInAction(() => (this.hasFailed = hasFailed));
    });
  }

  private async summarizeTrip(trip: StaleTrip): Promise<void> {
    const {database} = this;
    const builder = this.getBuilder(trip);
    const days = listTripDays(trip, trip.endedAt ?? this.clock.getTimestamp());
    // Read before the chunks: if the tail is sealed meanwhile, its points are in one or the other.
    const tailPoints = await listTailPoints(database, trip.id);
    builder.nextSequenceNumber = await forEachTrackPage(
      database,
      {tripId: trip.id, firstSequenceNumber: builder.nextSequenceNumber},
      points => builder.addPoints(points, days),
    );
    builder.addPoints(tailPoints, days);
    const summaries = builder.getSummaries(days);
    await database.runTransaction(transaction => saveTripSummaries(transaction, trip, summaries));
    runInAction(() => this.revision++);
  }

  private getBuilder({id, state}: StaleTrip): TripDayBuilder {
    if (state === 'ended') {
      return new TripDayBuilder();
    }
    if (this.runningTrip?.id !== id) {
      this.runningTrip = {id, builder: new TripDayBuilder()};
    }
    return this.runningTrip.builder;
  }
}
