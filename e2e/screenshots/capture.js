const { expect, test } = require('@playwright/test');
const { findScreenDefects } = require('./findScreenDefects');

const ANIMATION_DURATION_MS = 400;
const BOTTOM_INSETS = { notch: 34, 'status-bar': 0 };
// Injected faults, and two messages that react-native-web logs for any modal.
const EXPECTED_ERROR_PATTERN = /Injected|BackHandler is not supported|Accessing element\.ref/;

/** Opens the preview with the current phone's insets and font scale and the preview `options`. */
async function openApp(page, options) {
  const { insets, fontScale = '' } = test.info().project.metadata;
  // Disconnects live reload, so that saving a source file does not reset the state.
  await page.routeWebSocket('**/hot', () => {});
  await page.goto(`/?${new URLSearchParams({ ...options, insets, fontScale })}`);
  await page.getByRole('heading').first().waitFor();
}

/** Returns the page's uncaught errors and console errors that are not expected. */
async function getPageErrors(page) {
  const uncaughtErrors = (await page.pageErrors()).map(String);
  const consoleErrors = (await page.consoleMessages())
    .filter((message) => message.type() === 'error')
    .map((message) => message.text());
  return [...uncaughtErrors, ...consoleErrors].filter((text) => !EXPECTED_ERROR_PATTERN.test(text));
}

/** Writes screenshots/<phone>/<name>.png, and checks that state for defects and errors. */
async function captureScreen(page, name, screenshotOptions) {
  const { project } = test.info();
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: `screenshots/${project.name}/${name}.png`, ...screenshotOptions });
  expect.soft(await page.evaluate(findScreenDefects), `defects in ${name}`).toEqual([]);
  expect.soft(await getPageErrors(page), `errors before ${name}`).toEqual([]);
}

/**
 * Captures what stays visible above the phone's keyboard. The window shrinks to that height plus
 * the parts that a phone leaves behind its keyboard: the bottom inset and any tab bar.
 */
async function captureAboveKeyboard(page, name, { hasTabBar = false } = {}) {
  const { keyboardHeight, insets } = test.info().project.metadata;
  const { width, height } = page.viewportSize();
  const visibleHeight = height - keyboardHeight;
  const coveredHeight = hasTabBar
    ? (await page.getByRole('tablist').last().boundingBox()).height
    : BOTTOM_INSETS[insets];

  await page.setViewportSize({ width, height: Math.round(visibleHeight + coveredHeight) });
  await captureScreen(page, name, { clip: { x: 0, y: 0, width, height: visibleHeight } });
  await expect
    .soft(page.locator('input:focus'), `focused field in ${name}`)
    .toBeInViewport({ ratio: 0.95 });
  await page.setViewportSize({ width, height });
}

module.exports = { captureAboveKeyboard, captureScreen, openApp };
