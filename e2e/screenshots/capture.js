const { test } = require('@playwright/test');

const ANIMATION_DURATION_MS = 400;
const BOTTOM_INSETS = { notch: 34, 'status-bar': 0 };

/** Opens the preview with the current phone's safe-area insets and the preview `options`. */
async function openApp(page, options) {
  const { insets } = test.info().project.metadata;
  await page.goto(`/?${new URLSearchParams({ ...options, insets })}`);
  await page.getByRole('heading').first().waitFor();
}

/** Runs in the page. Enlarges text as the system font size does; icons keep their size. */
function scaleText(fontScale) {
  const elements = document.querySelectorAll('[dir]:not([data-scaled])');
  const textStyles = [...elements].map((element) => {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontFamily, fontSize, lineHeight };
  });
  for (const { element, fontFamily, fontSize, lineHeight } of textStyles) {
    if (fontFamily.includes('Outfit')) {
      element.dataset.scaled = 'true';
      element.style.fontSize = `${parseFloat(fontSize) * fontScale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * fontScale}px`;
    }
  }
}

/** Writes screenshots/<phone>/<name>.png. */
async function captureScreen(page, name, screenshotOptions) {
  const { project } = test.info();
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  if (project.metadata.fontScale) {
    await page.evaluate(scaleText, project.metadata.fontScale);
  }
  await page.screenshot({ path: `screenshots/${project.name}/${name}.png`, ...screenshotOptions });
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

  await page.setViewportSize({ width, height: visibleHeight + coveredHeight });
  await captureScreen(page, name, { clip: { x: 0, y: 0, width, height: visibleHeight } });
  await page.setViewportSize({ width, height });
}

module.exports = { captureAboveKeyboard, captureScreen, openApp };
