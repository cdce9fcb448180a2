import {makeAutoObservable, observableRef} from 'mobx';

import type {Trip} from './entities';

/** What the user is told about a trip that has ended. */
export type TripReport =
  | {type: 'saved'; trip: Trip}
  /** The database rejects writes, and the end of the route is still in memory. */
  | {type: 'unsaved'; trip: Trip}
  | {type: 'background_gap'; trip: Trip; gapMs: number}
  | {type: 'recovered'; trip: Trip; videoDurationS: number; damagedSegmentCount: number};

export class TripReportStore {
  report: TripReport | null = null;

  constructor() {
    makeAutoObservable(this, {report: observableRef});
  }

  showReport(report: TripReport): void {
    this.report = report;
  }

  dismissReport(): void {
    this.report = null;
  }
}
