import { openGameInfo } from '../support/navigation';
import { pressButton } from '../support/preview';
import { captureState } from '../support/screenshots';

function getField(page, name) {
  return page.getByRole('textbox', { name });
}

captureState('game-info', page => openGameInfo(page), { isMainScreen: true });

captureState('game-info-suggestions', async page => {
  await openGameInfo(page, /^Untitled/);
  await getField(page, 'Black name').click();
});

captureState('game-info-errors', async page => {
  await openGameInfo(page);
  await getField(page, 'Black name').fill('本因坊秀策'.repeat(4));
  await getField(page, 'White rank').fill('two kyu or so');
  await getField(page, 'Komi').fill('6.5.');
  await getField(page, 'Result').fill('I won');
  await pressButton(page, 'Save');
});

captureState('game-info-discard', async page => {
  await openGameInfo(page);
  await getField(page, 'Result').fill('b+r');
  await pressButton(page, 'Back');
});
