import {makeAutoObservable, observableRef} from 'mobx';
import {z} from 'zod';

import {logFailure} from '../../concurrency/logFailure';
import type {Database} from '../../database/Database';
import {readPreference, writePreference} from '../../database/preferenceQueries';
import type {Localization} from '../../i18n/Localization';
import type {NoticeQueue} from '../../ui/notices/NoticeQueue';
import type {Trip} from './entities';
import {findTrip} from './tripQueries';

const PREFERENCE_KEY = 'recoveryReport';

const recoveryReportSchema = z.object({
  tripId: z.string(),
  videoDurationS: z.number(),
  damagedSegmentCount: z.number(),
  wasInBackground: z.boolean(),
});

type RecoveryReport = z.infer<typeof recoveryReportSchema>;

/** What the user is told about a trip that has ended. */
export type TripReport =
  | {type: 'saved'; trip: Trip}
  /** The database rejects writes, and the end of the route is still in memory. */
  | {type: 'unsaved'; trip: Trip}
  | {type: 'background_gap'; trip: Trip; gapMs: number}
  | ({type: 'recovered'; trip: Trip} & RecoveryReport);

/** A report that stays on screen until it is dismissed. */
export type TripProblemReport = Exclude<TripReport, {type: 'saved'}>;

interface TripReportStoreDependencies {
  database: Database;
  localization: Pick<Localization, 't' | 'formatters'>;
  notices: Pick<NoticeQueue, 'showNotice'>;
}

export function getTripDurationS({startedAt, endedAt}: Trip): number {
  return ((endedAt ?? startedAt) - startedAt) / 1000;
}

export class TripReportStore {
  report: TripProblemReport | null = null;

  constructor(private readonly dependencies: TripReportStoreDependencies) {
    makeAutoObservable<this, 'dependencies'>(this, {dependencies: false, report: observableRef});
  }

  /** An uneventful trip gets only a brief notice. */
  showReport(report: TripReport): void {
    if (report.type !== 'saved') {
      this.report = report;
      return;
    }
    const {t, formatters} = this.dependencies.localization;
    const {trip} = report;
    this.dependencies.notices.showNotice({
      tone: 'success',
      title: t('recording.report.saved.title'),
      message: t('recording.report.saved.message', {
        distance: formatters.formatDistance(trip.distanceM, trip.vehicleType).text,
        duration: formatters.formatDuration(getTripDurationS(trip)).text,
      }),
    });
  }

  /**
   * The OS relaunches a killed app in the background to deliver fixes, and may end that process
   * before any screen is shown. A recovery's report is therefore stored until it is dismissed.
   */
  saveRecoveryReport(report: RecoveryReport | null): Promise<void> {
    return writePreference(this.dependencies.database, PREFERENCE_KEY, report);
  }

  /** Shows the stored report of a recovery, if there is one. */
  async loadRecoveryReport(): Promise<void> {
    const {database} = this.dependencies;
    const report = await readPreference(database, PREFERENCE_KEY, recoveryReportSchema);
    const trip = report && (await findTrip(database, report.tripId));
    if (trip) {
      this.showReport({type: 'recovered', trip, ...report});
    }
  }

  dismissReport(): void {
    if (this.report?.type === 'recovered') {
      void logFailure('Deleting the recovery report', this.saveRecoveryReport(null));
    }
    this.report = null;
  }
}
