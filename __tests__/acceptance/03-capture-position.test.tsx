import { parse } from '@sabaki/sgf';
import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakeServices';
import { renderBoardScene } from '../../dev/synthetic';
import { copySgf, NINE_STONES, takePhoto } from '../support/capture';
import { pressButton } from '../support/renderApp';

jest.useFakeTimers();

test('a photo of a 9×9 board becomes a record and SGF with its nine stones', async () => {
  const services = createFakeServices();
  const { image } = renderBoardScene({
    board: NINE_STONES,
    seed: 1,
    width: 640,
    height: 640,
  });
  services.camera.store.setState({ scene: image });

  await takePhoto(services, '9×9');
  await pressButton('Save');

  await screen.findByLabelText('Export');
  expect(
    screen.getByLabelText('Go board, 9×9, 5 black and 4 white stones'),
  ).toBeVisible();
  const [{ data }] = parse(await copySgf(services));
  expect(data.SZ).toEqual(['9']);
  expect(data.AB.sort()).toEqual(['cc', 'cg', 'df', 'ee', 'fd']);
  expect(data.AW.sort()).toEqual(['fe', 'gc', 'gd', 'gg']);
});
