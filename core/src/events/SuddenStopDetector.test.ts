import {createTestTrack} from '../../../dev/testing/createTestTrack';
import {SuddenStopDetector} from './SuddenStopDetector';

const STOP_INDEX = 10;

function createStoppingTrack({speedAfterMps = 0, ...options} = {}) {
  return createTestTrack({
    pointCount: 20,
    startedAt: 0,
    getOverrides: index => ({speedMps: index < STOP_INDEX ? 20 : speedAfterMps}),
    ...options,
  });
}

function detectTriggers(fixes) {
  const detector = new SuddenStopDetector();
  return fixes.flatMap(fix => detector.addFix(fix) ?? []);
}

it('reports one sudden_stop at the first slow fix', () => {
  expect(detectTriggers(createStoppingTrack())).toEqual([
    {kind: 'sudden_stop', timestamp: 10_000, peakG: null},
  ]);
});

it('accepts fixes that are 1.1 s apart', () => {
  expect(detectTriggers(createStoppingTrack({intervalMs: 1100}))).toHaveLength(1);
});

it('ignores a drop between fixes that are more than 1.1 s apart', () => {
  expect(detectTriggers(createStoppingTrack({intervalMs: 1200}))).toEqual([]);
});

it('ignores a drop of less than 30 km/h', () => {
  expect(detectTriggers(createStoppingTrack({speedAfterMps: 12}))).toEqual([]);
});

it('ignores inaccurate fixes', () => {
  expect(detectTriggers(createStoppingTrack({accuracyM: 60}))).toEqual([]);
});

it('ignores a stop that only the positions show', () => {
  expect(detectTriggers(createStoppingTrack().map(fix => ({...fix, speedMps: null})))).toEqual([]);
});

it('ignores a drop after which the speed returns within 3 s', () => {
  const getOverrides = index => ({speedMps: index === 10 || index === 11 ? 0 : 20});

  expect(detectTriggers(createStoppingTrack({getOverrides}))).toEqual([]);
});

it('ignores zero speeds while the positions keep moving', () => {
  const fixes = createTestTrack({pointCount: 20, speedMps: 20}).map((fix, index) =>
    index < STOP_INDEX ? fix : {...fix, speedMps: 0},
  );

  expect(detectTriggers(fixes)).toEqual([]);
});

it('ignores a speed spike while the positions stand still', () => {
  const fixes = createTestTrack({pointCount: 20, speedMps: 0}).map((fix, index) =>
    index === STOP_INDEX ? {...fix, speedMps: 20} : fix,
  );

  expect(detectTriggers(fixes)).toEqual([]);
});
