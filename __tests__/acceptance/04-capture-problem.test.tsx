import { parse } from '@sabaki/sgf';
import { createFakeServices } from '../../dev/fakeServices';
import { renderDiagramScene } from '../../dev/synthetic';
import { parseBoard } from '../../src/go/board';
import { copySgf, takePhoto } from '../support/capture';
import { loadStoredRecords, pressButton } from '../support/renderApp';

jest.useFakeTimers();

const PROBLEM = parseBoard(`
  . O . . X . .
  . O O X . . .
  O X X X . . .
  . X . . . . .
  . . . . . . .
  . . . . . . .
`);

test('a book photo of a 7×6 top-left corner becomes a problem in that corner of SZ[19]', async () => {
  const services = createFakeServices();
  const { image } = renderDiagramScene({
    board: PROBLEM,
    corner: 'tl',
    seed: 4,
    width: 640,
    height: 640,
  });
  services.camera.store.setState({ scene: image });

  await takePhoto(services, 'Corner');
  await pressButton('Save');

  const [{ data }] = parse(await copySgf(services));
  expect(await loadStoredRecords(services)).toMatchObject([
    {
      type: 'problem',
      boardSize: null,
      region: { cols: 7, rows: 6, corner: 'tl' },
    },
  ]);
  expect(data.SZ).toEqual(['19']);
  expect(data.AB.sort()).toEqual(['bc', 'bd', 'cc', 'db', 'dc', 'ea']);
  expect(data.AW.sort()).toEqual(['ac', 'ba', 'bb', 'cb']);
});
