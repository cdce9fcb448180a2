import {downgradeFatalErrors} from './downgradeFatalErrors';

it.each([
  {isTripActive: true, expectedIsFatal: false},
  {isTripActive: false, expectedIsFatal: true},
])(
  'reports isFatal $expectedIsFatal when isTripActive is $isTripActive',
  ({isTripActive, expectedIsFatal}) => {
    const defaultHandler = jest.fn();
    globalThis.ErrorUtils = {getGlobalHandler: () => defaultHandler, setGlobalHandler: jest.fn()};
    downgradeFatalErrors(() => isTripActive);
    const [handleError] = ErrorUtils.setGlobalHandler.mock.calls[0];
    const error = new Error('Simulated failure');

    handleError(error, true);

    expect(defaultHandler.mock.calls).toEqual([[error, expectedIsFatal]]);
  },
);
