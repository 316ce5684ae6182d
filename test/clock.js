import { act } from '@testing-library/react-native';

/** Sets the time zone, then the fake clock to `localDateTime` in it. */
export function setClock(localDateTime, timeZone = 'America/New_York') {
  global.setProcessTimeZone(timeZone);
  jest.setSystemTime(new Date(localDateTime));
}

export async function advanceClock(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Completes pending commits and animations, but not a toast. React renders only when act() ends,
 * so a dialog that closes, then commits, then navigates needs several steps.
 */
export async function settleApp() {
  for (let step = 0; step < 4; step++) {
    await advanceClock(250);
  }
}

/** Delays each later call of the asynchronous `mockFunction` by `durationMs`. */
export function delayCalls(mockFunction, durationMs) {
  const implementation = mockFunction.getMockImplementation();
  mockFunction.mockImplementation(async (...args) => {
    await new Promise((resolve) => setTimeout(resolve, durationMs));
    return implementation(...args);
  });
}
