import {makeAutoObservable, observableRef} from 'mobx';

import type {Localization} from '../../i18n/Localization';
import type {NoticeQueue} from '../../ui/notices/NoticeQueue';
import type {Trip} from './entities';

/** What the user is told about a trip that has ended. */
export type TripReport =
  | {type: 'saved'; trip: Trip}
  /** The database rejects writes, and the end of the route is still in memory. */
  | {type: 'unsaved'; trip: Trip}
  | {type: 'background_gap'; trip: Trip; gapMs: number}
  | {
      type: 'recovered';
      trip: Trip;
      videoDurationS: number;
      damagedSegmentCount: number;
      wasInBackground: boolean;
    };

/** A report that stays on screen until it is dismissed. */
export type TripProblemReport = Exclude<TripReport, {type: 'saved'}>;

interface Dependencies {
  localization: Pick<Localization, 't' | 'formatters'>;
  notices: Pick<NoticeQueue, 'showNotice'>;
}

export function getTripDurationS({startedAt, endedAt}: Trip): number {
  return ((endedAt ?? startedAt) - startedAt) / 1000;
}

export class TripReportStore {
  report: TripProblemReport | null = null;

  constructor(private readonly dependencies: Dependencies) {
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

  dismissReport(): void {
    this.report = null;
  }
}
