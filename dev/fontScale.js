import { Dimensions } from 'react-native';

// react-native-web gives `dir` to each Text and TextInput, and renders a nested Text as a span.
const TEXT_SELECTOR = '[dir], [dir] > span';

/** Sets `property` to `length` times `fontScale`, unless it still has the value of the last call. */
function scaleLength({ style, dataset }, property, length, fontScale) {
  if (style[property] !== dataset[property]) {
    style[property] = `${parseFloat(length) * fontScale}px`;
    dataset[property] = style[property];
  }
}

/** Scales each text in the app's font. Icons keep their size. */
function scaleTexts(fontScale) {
  const textStyles = [...document.querySelectorAll(TEXT_SELECTOR)].map((element) => {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontFamily, fontSize, lineHeight };
  });
  for (const { element, fontFamily, fontSize, lineHeight } of textStyles) {
    if (fontFamily.includes('Outfit')) {
      scaleLength(element, 'fontSize', fontSize, fontScale);
      scaleLength(element, 'lineHeight', lineHeight, fontScale);
    }
  }
}

/** Emulates the system font size: enlarges text, and reports `fontScale` through Dimensions. */
export function setFontScale(fontScale) {
  function reportFontScale() {
    Dimensions.get('window').fontScale = fontScale;
  }
  reportFontScale();
  // react-native-web resets it to 1 on each resize.
  Dimensions.addEventListener('change', reportFontScale);

  const observer = new MutationObserver(() => scaleTexts(fontScale));
  observer.observe(document.body, { subtree: true, childList: true, characterData: true });
}
