import type { Page } from '@playwright/test';

/** Browsers have no system text size, so this doubles each text element's own. */
export async function doubleTextSize(page: Page) {
  await page.evaluate(() => {
    const elements = [
      ...document.querySelectorAll<HTMLElement>(
        '[dir="auto"], span, input, textarea',
      ),
    ];
    const sizes = elements.map(element => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return {
        fontSize: parseFloat(fontSize),
        lineHeight: parseFloat(lineHeight),
      };
    });
    elements.forEach((element, index) => {
      element.style.fontSize = `${2 * sizes[index].fontSize}px`;
      element.style.lineHeight = `${2 * sizes[index].lineHeight}px`;
    });
  });
}
