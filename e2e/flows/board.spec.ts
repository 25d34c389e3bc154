import { expect, test } from '@playwright/test';
import { openScoring } from '../support/navigation';
import { getCenter, getPoint } from '../support/preview';

const LONG_PRESS_MS = 600;

async function pinchOpen(page, center) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, distance) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints:
        type === 'touchEnd'
          ? []
          : [-1, 1].map(side => ({
              x: center.x + side * distance,
              y: center.y,
            })),
    });
  await sendTouch('touchStart', 30);
  for (let distance = 35; distance <= 80; distance += 5) {
    await sendTouch('touchMove', distance);
  }
  await sendTouch('touchEnd', 0);
}

test.use({ hasTouch: true });

test.beforeEach(async ({ page }) => {
  await openScoring(page);
  await expect(getPoint(page, 'D6')).toHaveAccessibleName(/dead/);
});

test('a tap selects the point under the finger', async ({ page }) => {
  await getPoint(page, 'D6').tap();

  await expect(getPoint(page, 'D6')).not.toHaveAccessibleName(/dead/);
});

test('a long press selects the point where it is released', async ({
  page,
}) => {
  const start = await getCenter(getPoint(page, 'B8'));
  const end = await getCenter(getPoint(page, 'D6'));

  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_MS);
  await page.mouse.move(end.x, end.y, { steps: 5 });
  await page.mouse.up();

  await expect(getPoint(page, 'D6')).not.toHaveAccessibleName(/dead/);
});

test('a tap on a zoomed board selects the point under the finger', async ({
  page,
}) => {
  await pinchOpen(page, await getCenter(getPoint(page, 'E5')));
  await expect(
    page.getByRole('button', { name: 'Show the whole board' }),
  ).toBeVisible();

  await getPoint(page, 'D6').tap();

  await expect(getPoint(page, 'D6')).not.toHaveAccessibleName(/dead/);
});
