import { waitUntil } from '../../harness/waitUntil.js';

const MAX_PAGE_HEIGHT = 3200;

/** Runs in the browser. Returns the largest height that a displayed scroll view has out of view. */
function measureOverflow() {
  const overflows = [...document.querySelectorAll('div')]
    .filter((element) => ['auto', 'scroll'].includes(getComputedStyle(element).overflowY))
    .filter((element) => !element.closest('[aria-hidden="true"]'))
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...overflows);
}

/**
 * Runs in the browser, which has no system text size. Scales each text as a phone would: up to the
 * `maxFontSizeMultiplier` of its component.
 */
export function scaleText(fontScale) {
  function findMaxMultiplier(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.maxFontSizeMultiplier)
        return fiber.memoizedProps.maxFontSizeMultiplier;
    }
    return 1;
  }

  for (const element of document.querySelectorAll('[dir="auto"]')) {
    const multiplier = Math.min(fontScale, findMaxMultiplier(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `calc(${fontSize} * ${multiplier})`;
    element.style.lineHeight = `calc(${lineHeight} * ${multiplier})`;
  }
}

/** The app scrolls inside its window, so a long page is captured by making the window taller. */
export async function expandViewport({ page, waitForIdle }) {
  let { width, height } = page.viewportSize();
  while (height < MAX_PAGE_HEIGHT) {
    const overflow = await page.evaluate(measureOverflow);
    if (overflow <= 1) return;
    height = Math.min(MAX_PAGE_HEIGHT, height + overflow);
    await page.setViewportSize({ width, height });
    await waitForIdle();
  }
}

/** Resolves with a PNG once two consecutive screenshots are equal. */
export function captureStableScreenshot(page) {
  let previousImage;

  async function captureIfUnchanged() {
    const image = await page.screenshot({ animations: 'disabled' });
    const isUnchanged = previousImage?.equals(image);
    previousImage = image;
    return isUnchanged ? image : null;
  }

  return waitUntil(captureIfUnchanged, { description: 'the screen to stop changing' });
}
