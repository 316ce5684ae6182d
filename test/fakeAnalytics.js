/** Creates an Analytics service that records the arguments of each `track` call in `calls`. */
export function createFakeAnalytics() {
  const calls = [];
  return { calls, track: (...args) => calls.push(args), clearQueue: jest.fn() };
}
