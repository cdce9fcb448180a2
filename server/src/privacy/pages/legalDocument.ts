import {DAY_MS} from '@dashcam/core/durations';
import {MAX_LINK_LIFETIME_MS} from '@dashcam/core/links/linkRules';
import {TRIAL_DAYS} from '@dashcam/core/plans/entitlement';
import {EVENT_RETENTION_DAYS, RECORDING_RETENTION_DAYS} from '@dashcam/core/plans/retention';

import type {Config} from '../../config';

/** Change it with the text of either document. */
export const DOCUMENTS_UPDATED_AT = Date.UTC(2027, 0, 10);

/** A paragraph, a list, or a table of terms with their descriptions. All of it is plain text. */
export type DocumentBlock = string | {items: string[]} | {rows: [string, string][]};

export interface LegalDocument {
  summary: string;
  sections: {heading: string; blocks: DocumentBlock[]}[];
}

/** What the texts take from the product's rules and configuration, so that they cannot differ. */
export interface DocumentFacts {
  operatorName: string;
  tileHost: string;
  eventDays: number;
  recordingDays: typeof RECORDING_RETENTION_DAYS;
  linkDays: number;
  trialDays: number;
}

export function getDocumentFacts({operator, map}: Config): DocumentFacts {
  return {
    operatorName: operator.name,
    tileHost: new URL(map.origin).host,
    eventDays: EVENT_RETENTION_DAYS,
    recordingDays: RECORDING_RETENTION_DAYS,
    linkDays: MAX_LINK_LIFETIME_MS / DAY_MS,
    trialDays: TRIAL_DAYS,
  };
}
