import { parse } from '@sabaki/sgf';
import { screen } from '@testing-library/react-native';
import { buildRecord } from '../../dev/samples/records';
import { pressButton, renderApp } from '../support/renderApp';

jest.useFakeTimers();

test('Copy SGF puts the names and ranks on the clipboard', async () => {
  const record = buildRecord({
    info: {
      blackName: 'Mina',
      blackRank: '3k',
      whiteName: 'Tomas',
      whiteRank: '2k',
    },
  });
  const services = await renderApp({ records: [record] });

  await pressButton(/^Mina vs Tomas/);
  await pressButton('Export');
  await pressButton('Copy SGF');

  expect(await screen.findByText('SGF copied')).toBeOnTheScreen();
  expect(parse(services.clipboard.getText())[0].data).toMatchObject({
    PB: ['Mina'],
    BR: ['3k'],
    PW: ['Tomas'],
    WR: ['2k'],
  });
});
