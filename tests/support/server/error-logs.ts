/** Collects the arguments of each error that the functions log, until `jest.restoreAllMocks()`. */
export function captureErrorLogs(): unknown[][] {
  const logger = jest.requireActual<{ error: (...entry: unknown[]) => void }>('firebase-functions/logger');
  return jest.spyOn(logger, 'error').mockImplementation(() => undefined).mock.calls;
}
