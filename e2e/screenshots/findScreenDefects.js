/**
 * Runs in the page, so it references nothing outside itself. Returns a message for each control
 * without a role, a name or a full touch target, each low-contrast text and each truncated amount.
 */
function findScreenDefects() {
  const MIN_TARGET_SIZE = 44;
  const MIN_CONTRAST_RATIO = 4.5;
  const ELLIPSIS_WIDTH = 14;
  const TEXT_THROUGH_AMOUNT_PATTERN = /.*\d\.\d\d/;

  const findVisible = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) => element.offsetHeight > 0 && element.offsetWidth > 0,
    );
  const getName = (element) => element.ariaLabel ?? element.textContent;
  const getOwnText = (element) => element.value ?? element.firstChild?.nodeValue ?? '';

  function blendColor(cssColor, background) {
    const [red, green, blue, alpha = 1] = cssColor.match(/[\d.]+/g).map(Number);
    return [red, green, blue].map(
      (value, index) => value * alpha + background[index] * (1 - alpha),
    );
  }

  const getBackground = (element) =>
    element
      ? blendColor(getComputedStyle(element).backgroundColor, getBackground(element.parentElement))
      : [0, 0, 0];

  function getLuminance(channels) {
    const [red, green, blue] = channels
      .map((value) => value / 255)
      .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  }

  function hasLowContrast(element) {
    const background = getBackground(element);
    const foreground = blendColor(getComputedStyle(element).color, background);
    const luminances = [background, foreground].map((color) => getLuminance(color) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances) < MIN_CONTRAST_RATIO;
  }

  const isSmall = (element) =>
    Math.min(element.offsetWidth, element.offsetHeight) < MIN_TARGET_SIZE;

  function hasTruncatedAmount(element) {
    const match = getOwnText(element).match(TEXT_THROUGH_AMOUNT_PATTERN);
    if (match === null) {
      return false;
    }
    if (element.matches('input')) {
      return element.scrollWidth > element.clientWidth;
    }
    const range = new Range();
    range.setStart(element.firstChild, 0);
    range.setEnd(element.firstChild, match[0].length);
    const rightEdge = Math.min(element.getBoundingClientRect().right, window.innerWidth);
    const ellipsisWidth = element.scrollWidth > element.clientWidth ? ELLIPSIS_WIDTH : 0;
    return range.getBoundingClientRect().right + ellipsisWidth > rightEdge + 1;
  }

  // A browser makes a modal's backdrop and the wrapper of a picker's list focusable.
  const isWrapper = (element) =>
    element.offsetHeight >= window.innerHeight || element.matches(':has([role="menuitem"])');

  const controls = findVisible('input, button, [tabindex="0"]').filter(
    (element) => !isWrapper(element),
  );
  const texts = findVisible('[dir]').filter((element) => /\w/.test(getOwnText(element)));
  const elementsByDefect = {
    'No role': controls.filter((element) => !element.matches('input, [role]')),
    'No name': controls.filter((element) => !/[\p{L}\p{Sc}]/u.test(getName(element))),
    'Small touch target': controls.filter(isSmall),
    'Low contrast': texts.filter(hasLowContrast),
    'Truncated amount': texts.filter(hasTruncatedAmount),
  };
  return Object.entries(elementsByDefect).flatMap(([defect, elements]) =>
    elements.map((element) => `${defect}: ${getName(element)}`),
  );
}

module.exports = { findScreenDefects };
