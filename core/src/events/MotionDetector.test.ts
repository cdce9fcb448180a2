import fc from 'fast-check';

import {
  createBumpPhase,
  createCollisionPhase,
  createRestPhase,
  createTestSamples,
} from '../../../dev/testing/createTestSamples';
import {MotionDetector} from './MotionDetector';

const REST = createRestPhase(12_000);
const ROUGH_RIDE = {
  durationMs: 12_000,
  acceleration: fraction => [0, 0, 1 + 0.3 * Math.sin(fraction * 500)],
};
const FREE_FALL = {durationMs: 250, acceleration: [0, 0, 0.05]};
const LYING_ON_SIDE = {durationMs: 5000, acceleration: [0.98, 0, 0.17]};

function detectTriggers(samples, {vehicle = 'car', sensitivity = 'medium', speedMps = 11} = {}) {
  const triggers = [];
  const detector = new MotionDetector(vehicle, sensitivity, trigger => triggers.push(trigger));
  detector.setSpeed(speedMps);
  samples.forEach(sample => detector.addSample(sample));
  detector.flushShock();
  return triggers;
}

function detectKinds(phases, options?) {
  return detectTriggers(createTestSamples(phases), options).map(trigger => trigger.kind);
}

describe('shocks', () => {
  it.each([
    ['high', 2.5],
    ['medium', 3.5],
    ['low', 4.5],
  ])('fires at %s sensitivity only above %d g', (sensitivity, thresholdG) => {
    const countTriggers = peakG =>
      detectKinds([REST, createBumpPhase(peakG), REST], {sensitivity}).length;

    expect([countTriggers(thresholdG - 0.1), countTriggers(thresholdG + 0.1)]).toEqual([0, 1]);
  });

  it('reports the time of the first crossing and the peak magnitude', () => {
    const actual = detectTriggers(createTestSamples([REST, createCollisionPhase(6), REST]));

    expect(actual).toEqual([{kind: 'impact', timestamp: 12_030, peakG: expect.closeTo(6)}]);
  });

  it('classifies a shock along gravity as minor_shock', () => {
    expect(detectKinds([REST, createBumpPhase(6), REST])).toEqual(['minor_shock']);
  });

  it('classifies a shock after free fall as phone_drop, even when it is confirmed', () => {
    expect(detectKinds([REST, FREE_FALL, createCollisionPhase(9), REST])).toEqual(['phone_drop']);
  });

  it('ignores free fall that ended more than 1.5 s before the shock', () => {
    const phases = [REST, FREE_FALL, createRestPhase(1600), createCollisionPhase(9), REST];

    expect(detectKinds(phases)).toEqual(['impact']);
  });

  it('counts an axis saturated at 4 g as above the low threshold', () => {
    const saturation = {durationMs: 80, acceleration: [-4, 0, 1]};

    expect(detectKinds([REST, saturation, REST], {sensitivity: 'low'})).toEqual(['impact']);
  });

  it('reports a shock that the last sample belongs to when flushed', () => {
    expect(detectKinds([REST, createCollisionPhase(9)])).toEqual(['impact']);
  });

  it('does not confirm a bump that follows a gap in the samples', () => {
    const samples = [
      ...createTestSamples([{durationMs: 5000, acceleration: [1, 0, 0]}]),
      ...createTestSamples([createRestPhase(1000), createBumpPhase(6)], {startMs: 60_000}),
    ];

    expect(detectTriggers(samples).map(trigger => trigger.kind)).toEqual(['minor_shock']);
  });

  it('keeps detecting after a sample that is not finite', () => {
    const invalidPhase = {durationMs: 10, acceleration: [NaN, 0, 1]};

    expect(detectKinds([REST, invalidPhase, createCollisionPhase(6), REST])).toEqual(['impact']);
  });

  it('detects an impact after the history has wrapped around', () => {
    expect(detectKinds([createRestPhase(400_000), createCollisionPhase(6)])).toEqual(['impact']);
  });

  it('finds one impact at any mounting angle and sample rate', () => {
    const angle = fc.double({min: 0, max: 2 * Math.PI, noNaN: true});
    fc.assert(
      fc.property(angle, angle, fc.integer({min: 4, max: 20}), (pitch, roll, intervalMs) => {
        const samples = createTestSamples([REST, createCollisionPhase(6), REST], {intervalMs});
        const rotatedSamples = samples.map(({timestampMs, xG, zG}) => {
          const pitchedZG = xG * Math.sin(pitch) + zG * Math.cos(pitch);
          return {
            timestampMs,
            xG: xG * Math.cos(pitch) - zG * Math.sin(pitch),
            yG: -pitchedZG * Math.sin(roll),
            zG: pitchedZG * Math.cos(roll),
          };
        });

        const actual = detectTriggers(rotatedSamples, {vehicle: 'motorcycle'});

        expect(actual.map(trigger => trigger.kind)).toEqual(['impact']);
      }),
      {seed: 1, numRuns: 40},
    );
  });
});

describe('rough rides', () => {
  it('reports a bump in a car', () => {
    expect(detectKinds([ROUGH_RIDE, createBumpPhase(5), REST])).toEqual(['minor_shock']);
  });

  it('ignores a bump on a motorcycle', () => {
    expect(detectKinds([ROUGH_RIDE, createBumpPhase(5), REST], {vehicle: 'motorcycle'})).toEqual(
      [],
    );
  });

  it('reports a collision on a motorcycle', () => {
    const phases = [ROUGH_RIDE, createCollisionPhase(5), REST];

    expect(detectKinds(phases, {vehicle: 'motorcycle'})).toEqual(['impact']);
  });

  it('reports a drop from handlebar height on a motorcycle', () => {
    const phases = [ROUGH_RIDE, {...FREE_FALL, durationMs: 450}, createBumpPhase(9), REST];

    expect(detectKinds(phases, {vehicle: 'motorcycle'})).toEqual(['phone_drop']);
  });

  it('does not count a shock itself as a rough ride', () => {
    const phases = [REST, createBumpPhase(8), REST];

    expect(detectKinds(phases, {vehicle: 'bicycle', sensitivity: 'low'})).toEqual(['minor_shock']);
  });
});

describe('falls', () => {
  it.each(['motorcycle', 'bicycle'])('reports one fall when a %s stays tilted', vehicle => {
    const phases = [REST, {...LYING_ON_SIDE, durationMs: 60_000}];

    expect(detectKinds(phases, {vehicle})).toEqual(['fall']);
  });

  it('dates a fall to the start of the tilt', () => {
    const [trigger] = detectTriggers(createTestSamples([REST, LYING_ON_SIDE]), {
      vehicle: 'bicycle',
    });

    expect(Math.abs(trigger.timestamp - REST.durationMs)).toBeLessThanOrEqual(500);
  });

  it('ignores a tilt in a car', () => {
    expect(detectKinds([REST, LYING_ON_SIDE])).toEqual([]);
  });

  it('ignores a tilt at walking speed', () => {
    expect(detectKinds([REST, LYING_ON_SIDE], {vehicle: 'bicycle', speedMps: 2})).toEqual([]);
  });

  it('ignores lifting the vehicle just before riding off', () => {
    const onTrigger = jest.fn();
    const detector = new MotionDetector('motorcycle', 'medium', onTrigger);

    for (const sample of createTestSamples([LYING_ON_SIDE, REST])) {
      detector.setSpeed(sample.timestampMs > LYING_ON_SIDE.durationMs + 1000 ? 11 : 0);
      detector.addSample(sample);
    }

    expect(onTrigger).not.toHaveBeenCalled();
  });

  it('ignores a tilt that does not stay', () => {
    const phases = [REST, {...LYING_ON_SIDE, durationMs: 1000}, REST];

    expect(detectKinds(phases, {vehicle: 'motorcycle'})).toEqual([]);
  });

  it('ignores the tilt of a phone that was dropped', () => {
    const phases = [REST, FREE_FALL, createBumpPhase(9), {...LYING_ON_SIDE, durationMs: 20_000}];

    expect(detectKinds(phases, {vehicle: 'motorcycle'})).toEqual(['phone_drop']);
  });

  it('reports nothing at the start of a trip when gravity is negative on every axis', () => {
    const phases = [{durationMs: 10_000, acceleration: [-0.58, -0.58, -0.58]}];

    expect(detectKinds(phases, {vehicle: 'motorcycle'})).toEqual([]);
  });
});
