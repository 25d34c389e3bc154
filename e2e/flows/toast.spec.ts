import { expect, test, type Page } from '@playwright/test';
import { importFile, openCamera, photographScene } from '../support/capture';
import { pressButton, setControls, waitForLayout } from '../support/preview';
import { doubleTextSize } from '../support/textSize';

const CONTROL_SELECTOR = '[role=button], [role=radio], [role=switch]';

const TOAST_TRIGGERS = {
  async Capture(page: Page) {
    await openCamera(page);
    await importFile(page, Buffer.from('not a photo'));
  },
  async 'problem Review'(page: Page) {
    // With a screen reader on, each board point would count as a button.
    await photographScene(
      page,
      { scene: 'problem', screenReader: 'off' },
      'Corner',
    );
    await setControls(page, { disk: 'full' });
    await pressButton(page, 'Save');
  },
};

/** The labels of the controls whose unclipped part intersects the toast. */
async function listCoveredControls(page: Page) {
  await waitForLayout(page);
  return page.getByRole('alert').evaluate(async (toast, selector) => {
    const toastBox = toast.getBoundingClientRect();
    const entries = await new Promise<IntersectionObserverEntry[]>(resolve => {
      const observer = new IntersectionObserver(resolve);
      document
        .querySelectorAll(selector)
        .forEach(control => observer.observe(control));
    });
    return entries
      .filter(
        ({ intersectionRect: box }) =>
          box.left < toastBox.right &&
          toastBox.left < box.right &&
          box.top < toastBox.bottom &&
          toastBox.top < box.bottom,
      )
      .map(({ target }) => target.ariaLabel);
  }, CONTROL_SELECTOR);
}

// The toast then has its final position from the first frame.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [screenName, triggerToast] of Object.entries(TOAST_TRIGGERS)) {
  test.describe(`an error toast in ${screenName}`, () => {
    test.beforeEach(async ({ page }) => {
      await triggerToast(page);
      await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
    });

    test('overlaps no control', async ({ page }) => {
      expect(await listCoveredControls(page)).toEqual([]);
    });

    test('overlaps no control at 200% text', async ({ page }) => {
      await doubleTextSize(page);

      expect(await listCoveredControls(page)).toEqual([]);
    });
  });
}
