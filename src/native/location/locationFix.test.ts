import {convertAndroidLocation, convertIosLocation} from './locationFix';

function createLocation(coords = {}) {
  return {
    timestamp: 1_799_600_000_000.4,
    coords: {
      latitude: -23.55,
      longitude: -46.63,
      altitude: 760,
      altitudeAccuracy: 6,
      accuracy: 5,
      heading: 90,
      speed: 12,
      ...coords,
    },
  };
}

const COMPLETE_FIX = {
  timestamp: 1_799_600_000_000,
  latitude: -23.55,
  longitude: -46.63,
  altitudeM: 760,
  altitudeDatum: 'ellipsoid',
  speedMps: 12,
  accuracyM: 5,
  headingDeg: 90,
};

describe('convertIosLocation', () => {
  const convertLocation = coords => convertIosLocation(createLocation(coords), 'ellipsoid');

  it('keeps every measured value', () => {
    expect(convertLocation({})).toEqual(COMPLETE_FIX);
  });

  it('maps a speed and heading of -1 to null', () => {
    const actual = convertLocation({speed: -1, heading: -1});

    expect(actual).toMatchObject({speedMps: null, headingDeg: null});
  });

  it('keeps a speed and heading of 0', () => {
    expect(convertLocation({speed: 0, heading: 0})).toMatchObject({speedMps: 0, headingDeg: 0});
  });

  it('maps the altitude to null when its accuracy is negative', () => {
    expect(convertLocation({altitude: 0, altitudeAccuracy: -1})).toMatchObject({altitudeM: null});
  });

  it('keeps a negative altitude', () => {
    expect(convertLocation({altitude: -8})).toMatchObject({altitudeM: -8});
  });

  it('drops a position whose accuracy is negative', () => {
    expect(convertLocation({accuracy: -1})).toBeNull();
  });
});

describe('convertAndroidLocation', () => {
  const convertLocation = coords => convertAndroidLocation(createLocation(coords));

  it('keeps every measured value', () => {
    expect(convertLocation({})).toEqual(COMPLETE_FIX);
  });

  it('maps an altitude, heading and accuracy of 0 to null', () => {
    const actual = convertLocation({altitude: 0, heading: 0, accuracy: 0});

    expect(actual).toMatchObject({altitudeM: null, headingDeg: null, accuracyM: null});
  });

  it('keeps a speed of 0 on a satellite fix', () => {
    expect(convertLocation({speed: 0}).speedMps).toBe(0);
  });

  it('maps a speed of 0 to null on a coarse fix', () => {
    expect(convertLocation({speed: 0, accuracy: 40}).speedMps).toBeNull();
  });

  it('maps a speed of 0 to null on a fix without altitude', () => {
    expect(convertLocation({speed: 0, altitude: 0}).speedMps).toBeNull();
  });

  it('keeps a measured speed on a coarse fix', () => {
    expect(convertLocation({accuracy: 40}).speedMps).toBe(12);
  });
});
