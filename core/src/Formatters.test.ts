import {Formatters} from './Formatters';

const metric = new Formatters('en-GB', 'metric', () => 'America/Sao_Paulo');
const imperial = new Formatters('en-US', 'imperial', () => 'America/Chicago');
const portuguese = new Formatters('pt-BR', 'metric', () => 'America/Sao_Paulo');

describe('Formatters', () => {
  it.each([
    ['km/h', metric.formatSpeed(10), '36 km/h'],
    ['mph', imperial.formatSpeed(10), '22 mph'],
    ['knots for a metric boat', metric.formatSpeed(10, 'boat'), '19.4 kn'],
    ['nautical miles for an imperial boat', imperial.formatDistance(3704, 'boat'), '2.0 NM'],
    ['feet', imperial.formatAltitude(1000), '3,281 ft'],
    ['feet per minute', imperial.formatVerticalSpeed(1), '+197 ft/min'],
    ['Fahrenheit', imperial.formatTemperature(100), '212 °F'],
  ])('converts to %s', (_unit, measurement, expected) => {
    expect(measurement.text).toBe(expected);
  });

  it('uses the separators of the locale', () => {
    expect(portuguese.formatNumber(1234.5, 1)).toBe('1.234,5');
  });

  it('shows an unknown value as a dash and keeps its unit', () => {
    expect(metric.formatSpeed(null)).toEqual({value: '—', unit: 'km/h', text: '—'});
  });

  it.each([-0.04, 0.04])('gives no sign to %d m/s, which rounds to zero', speedMps => {
    expect(metric.formatVerticalSpeed(speedMps).value).toBe('0.0');
  });

  it('drops the fraction of a distance that rounds to 100 km', () => {
    expect(metric.formatDistance(99_960).text).toBe('100 km');
  });

  it.each([
    [45, '45 s'],
    [59.6, '1 min'],
    [3590, '1 h'],
    [7800, '2 h 10 min'],
  ])('formats %d s as %s', (durationS, expected) => {
    expect(metric.formatDuration(durationS).text).toBe(expected);
  });

  it.each([
    [7.9, '0:07'],
    [3723, '1:02:03'],
  ])('formats %d elapsed seconds as %s', (durationS, expected) => {
    expect(metric.formatElapsedTime(durationS)).toBe(expected);
  });

  it.each([
    [340e6, '340 MB'],
    [999.9e6, '1.0 GB'],
  ])('formats %d bytes as %s', (sizeBytes, expected) => {
    expect(metric.formatBytes(sizeBytes).text).toBe(expected);
  });

  it('formats a timestamp in the default time zone', () => {
    expect(portuguese.formatTimestamp(Date.UTC(2027, 0, 11, 1), 'weekdayDayMonth')).toBe(
      'domingo, 10 de janeiro',
    );
  });

  it('formats a timestamp in the given time zone', () => {
    expect(metric.formatTimestamp(Date.UTC(2027, 0, 10, 20, 42), 'time', 'UTC-4')).toBe('16:42');
  });
});
