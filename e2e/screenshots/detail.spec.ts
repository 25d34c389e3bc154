import {
  openRecord,
  openScoring,
  SAMPLE_GAME_TITLE,
  SAMPLE_POSITION_TITLE,
} from '../support/navigation';
import { pressButton } from '../support/preview';
import { captureState } from '../support/screenshots';

captureState('detail-game', page => openRecord(page, SAMPLE_GAME_TITLE), {
  isMainScreen: true,
});

captureState('detail-position', page => openRecord(page, /^Jun vs Mina/));

captureState('detail-problem', page => openRecord(page, /^Untitled/));

captureState('detail-unreadable', page =>
  openRecord(page, /^Jun vs Mina/, { library: 'damaged' }),
);

captureState('detail-photo', async page => {
  await openRecord(page, SAMPLE_POSITION_TITLE);
  await pressButton(page, 'Show the photo');
});

captureState('detail-scored', async page => {
  await openScoring(page);
  await pressButton(page, 'Save result');
  await page.getByText('Result saved').waitFor();
});
