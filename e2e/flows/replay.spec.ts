import { expect, test, type Locator } from '@playwright/test';
import { openRecord, SAMPLE_GAME_TITLE } from '../support/navigation';
import {
  dragBy,
  getBoard,
  pressButton,
  waitForLayout,
  waitForText,
} from '../support/preview';

/** The animated stone with its gradients, and the last-move mark; the board has over 700 elements. */
const MAX_CHANGED_ELEMENT_COUNT = 30;

/** Collects each element of `board` that is added, removed or edited from now on. */
function observeChangedElements(board: Locator) {
  return board.evaluateHandle(root => {
    const elements = new Set<Node>();
    new MutationObserver(records => {
      for (const { type, target, addedNodes, removedNodes } of records) {
        if (type !== 'childList') {
          elements.add(target);
        }
        for (const node of [...addedNodes, ...removedNodes]) {
          elements.add(node);
          if (node instanceof Element) {
            node.querySelectorAll('*').forEach(child => elements.add(child));
          }
        }
      }
    }).observe(root, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    return elements;
  });
}

test('dragging the slider to its start shows move 0', async ({ page }) => {
  await openRecord(page, SAMPLE_GAME_TITLE);

  await dragBy(page.getByRole('slider'), -185, 0);

  await expect(page.getByText('Move 0 of 87')).toBeVisible();
});

test('a step in a 400-move game leaves the surface and the other stones untouched', async ({
  page,
}) => {
  await openRecord(page, /League round 0$/, {
    library: 'large',
    screenReader: 'off',
  });
  await waitForText(page, 'Move 400 of 400');
  await waitForLayout(page);
  const board = getBoard(page);
  const surfaceElements = await board
    .locator('svg')
    .first()
    .evaluateHandle(svg => [svg, ...svg.querySelectorAll('*')]);
  const changedElements = await observeChangedElements(board);

  await pressButton(page, 'Previous move');
  await waitForText(page, 'Move 399 of 400');
  await waitForLayout(page);

  const { changedCount, isSurfaceChanged } = await changedElements.evaluate(
    (elements, surface) => ({
      changedCount: elements.size,
      isSurfaceChanged: surface.some(element => elements.has(element)),
    }),
    surfaceElements,
  );
  expect(isSurfaceChanged).toBe(false);
  expect(changedCount).toBeGreaterThan(0);
  expect(changedCount).toBeLessThanOrEqual(MAX_CHANGED_ELEMENT_COUNT);
});
