import {getUploadState} from './uploadState';

const PENDING_JOB = {state: 'pending'};
const FAILED_JOB = {state: 'failed'};

it.each([
  ['done', 'in the cloud without jobs', {}, {}],
  ['done_without_clip', 'whose record alone is in the cloud', {hasCloudClip: false}, {}],
  ['local', 'that has expired', {expiresAt: 1000}, {}],
  ['local', 'of a guest', {expiresAt: null}, {canUpload: false}],
  ['saving', 'without its clip yet', {isClipPending: true}, {}],
  ['pending', 'with a queued job', {}, {jobStatuses: [PENDING_JOB]}],
  ['uploading', 'whose clip is in transfer', {}, {jobStatuses: [PENDING_JOB], isUploading: true}],
  ['failed', 'with one failed job', {}, {jobStatuses: [PENDING_JOB, FAILED_JOB]}],
  ['offline', 'with a failed job and no network', {}, {jobStatuses: [FAILED_JOB], isOnline: false}],
  [
    'paused',
    'of a revoked session',
    {},
    {jobStatuses: [PENDING_JOB], canUpload: false, hasSession: false},
  ],
  ['turned_off', 'without consent', {}, {jobStatuses: [PENDING_JOB], canUpload: false}],
])('is %s for an event %s', (expected, _, event, conditions) => {
  const actual = getUploadState(
    {isClipPending: false, hasCloudClip: true, expiresAt: 2000, ...event},
    {
      jobStatuses: [],
      isUploading: false,
      isOnline: true,
      canUpload: true,
      hasSession: true,
      serverTimestamp: 1000,
      ...conditions,
    },
  );

  expect(actual).toBe(expected);
});
