import { calculateChartLayout } from './chartLayout';

test('extends the largest gain to the full plot height', () => {
  expect(calculateChartLayout(['29.20'])).toEqual({
    baselineTop: 76,
    bars: [{ top: 0, height: 76 }],
  });
});

test('draws a gain above and a loss below the baseline, on one scale', () => {
  expect(calculateChartLayout(['50.00', '-20.00'])).toEqual({
    baselineTop: 53,
    bars: [
      { top: 0, height: 53 },
      { top: 53, height: 23 },
    ],
  });
});

test('keeps a zero month inside the plot when every other month is a loss', () => {
  expect(calculateChartLayout(['0.00', '-20.00']).bars).toEqual([
    { top: 0, height: 3 },
    { top: 3, height: 73 },
  ]);
});

test('gives one cent the minimum height beside the largest amount', () => {
  expect(calculateChartLayout(['0.01', '1000000.00']).bars[0].height).toBe(3);
});

test('gives every bar the minimum height when all profits are zero', () => {
  expect(calculateChartLayout(['0.00'])).toEqual({
    baselineTop: 76,
    bars: [{ top: 73, height: 3 }],
  });
});
