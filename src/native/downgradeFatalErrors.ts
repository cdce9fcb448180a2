/**
 * React Native ends a release process on any uncaught error, such as one thrown by a timer or a
 * sensor listener. While `isTripActive` returns true the error is only logged, so that a fault in
 * one feature does not end the recording.
 */
export function downgradeFatalErrors(isTripActive: () => boolean): void {
  const reportError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => reportError(error, isFatal && !isTripActive()));
}
