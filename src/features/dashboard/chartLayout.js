export const PLOT_HEIGHT = 76;

const MIN_BAR_HEIGHT = 3;

/**
 * Scales the amounts `profits` to bars in a plot of PLOT_HEIGHT. A loss extends below the baseline.
 * Every bar starts at MIN_BAR_HEIGHT, so a small amount stays visible beside a large one.
 *
 * @returns {{ baselineTop: number, bars: { top: number, height: number }[] }}
 */
export function calculateChartLayout(profits) {
  const values = profits.map(Number);
  const maxGain = Math.max(0, ...values);
  const maxLoss = -Math.min(0, ...values);
  const scalableHeight = PLOT_HEIGHT - MIN_BAR_HEIGHT * (maxLoss > 0 ? 2 : 1);
  const valueRange = maxGain + maxLoss;
  const scale = valueRange === 0 ? 0 : scalableHeight / valueRange;
  const getBarHeight = (value) => MIN_BAR_HEIGHT + Math.round(Math.abs(value) * scale);

  const baselineTop = maxLoss > 0 ? getBarHeight(maxGain) : PLOT_HEIGHT;
  const bars = values.map((value) => {
    const height = getBarHeight(value);
    return { top: value < 0 ? baselineTop : baselineTop - height, height };
  });
  return { baselineTop, bars };
}
