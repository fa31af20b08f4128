// Playwright serialises each of these functions and runs it in the page, so none can use anything outside itself.

/**
 * Approximates the phone's text size setting, which a browser lacks. react-native-web drops `maxFontSizeMultiplier` and
 * `allowFontScaling`, so they are read from the React elements above each text node.
 */
export function scaleText(fontScale) {
  function getMaxScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }

  const elements = document.querySelectorAll('.phone-app :is([dir], span, input, textarea):not([data-scaled])');
  const measurements = [...elements].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight, scale: Math.min(fontScale, getMaxScale(element)) };
  });
  for (const { element, fontSize, lineHeight, scale } of measurements) {
    element.dataset.scaled = 'true';
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * scale}px`;
  }
}

/** Returns the height of the content that the topmost scroll view hides. */
export function measureOverflow() {
  const scrollView = [...document.querySelectorAll('.phone-app div')].findLast(
    (element) => element.checkVisibility() && getComputedStyle(element).overflowY === 'auto',
  );
  return scrollView ? scrollView.scrollHeight - scrollView.clientHeight : 0;
}

/** A full-page capture fires a resize event, on which react-native-web would reset its font scale to 1. */
export function suppressResizeEvents() {
  window.visualViewport.addEventListener('resize', (event) => event.stopImmediatePropagation());
}
