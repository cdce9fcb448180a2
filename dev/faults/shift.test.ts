import {runShift, startShiftServer} from './runShift';

let server;

beforeAll(async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  server = await startShiftServer();
});

afterAll(() => server.close());

it.each([1, 2, 3, 4, 5])('keeps all evidence in the shift of seed %d', async seed => {
  const {violations, counts} = await runShift(server, seed);

  expect(counts.get('point')).toBeGreaterThan(0);
  expect(violations).toEqual([]);
});
