import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildRecord } from '../../dev/samples/records';
import { createEmptyBoard } from '../../src/go/board';
import {
  loadOnlyRecord,
  pressButton,
  pressInDialog,
  renderApp,
} from '../support/renderApp';
import { countAreaScore } from '../support/scoring';

jest.useFakeTimers();

async function openEditor(fields = {}, otherRecords = []) {
  const records = [buildRecord(fields), ...otherRecords];
  const services = await renderApp({ records });
  await pressButton(/^Untitled/);
  await pressButton('Edit Info');
  await screen.findByLabelText('Black name');
  return services;
}

async function fireFieldEvent(label, ...event) {
  await act(async () => fireEvent(screen.getByLabelText(label), ...event));
}

async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fireFieldEvent(label, 'changeText', text);
  }
}

async function saveRecord(services) {
  await pressButton('Save');
  await screen.findByText('Game info saved');
  return loadOnlyRecord(services);
}

test('every field is saved in its normal form', async () => {
  const services = await openEditor();

  await fillFields({
    'Black name': ' 本因坊 [秀策] ',
    'Black rank': '4段',
    'White name': 'A\\B',
    'White rank': '2k',
    'Captures by Black': '１２',
    'Captures by White': '',
    Komi: '-6,5',
    Result: 'W + 3,5',
    Event: 'Club\nnight',
    Comment: 'Two\nlines',
  });
  await pressButton('Territory');
  await pressButton('Increase Handicap');
  await pressButton(/^Date, /);
  await fillFields({ 'Date picker': '2026-12-31' });

  expect((await saveRecord(services)).info).toEqual({
    blackName: '本因坊 [秀策]',
    blackRank: '4段',
    whiteName: 'A\\B',
    whiteRank: '2k',
    capturesBlack: 12,
    capturesWhite: 0,
    komi: -6.5,
    rules: 'territory',
    result: 'W+3.5',
    handicap: 1,
    date: '2026-12-31',
    event: 'Club night',
    comment: 'Two\nlines',
  });
});

test('a full-width rank is saved in half-width characters', async () => {
  const services = await openEditor();

  await fillFields({ 'Black rank': '１ｄ' });

  expect((await saveRecord(services)).info.blackRank).toBe('1d');
});

test('saving returns to the record, which shows the change', async () => {
  const services = await openEditor();
  await fillFields({ Event: 'Club night' });

  await saveRecord(services);

  expect(screen.queryByLabelText('Black name')).toBeNull();
  expect(screen.getByText('Club night')).toBeOnTheScreen();
});

test.each([
  ['Black name', 'x'.repeat(41), 'At most 40 characters'],
  ['White rank', 'x'.repeat(9), 'At most 8 characters'],
  ['Event', 'x'.repeat(61), 'At most 60 characters'],
  ['Comment', 'x'.repeat(501), 'At most 500 characters'],
  ['Komi', '6.5.', 'Like 6.5 or 7'],
  ['Komi', '362', 'Like 6.5 or 7'],
  ['Captures by White', '-1', 'A whole number, like 0 or 12'],
  ['Result', 'I won', 'Like B+3.5, W+R or Draw'],
])(
  'invalid text in %s stays and gets its error',
  async (label, text, error) => {
    await openEditor();
    await fillFields({ [label]: text });

    await pressButton('Save');

    expect(await screen.findByText(error)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  },
);

test('an error appears on leaving the field and disappears once it is corrected', async () => {
  await openEditor();

  await fillFields({ Komi: 'x' });
  await fireFieldEvent('Komi', 'blur');
  await screen.findByText('Like 6.5 or 7');
  await fillFields({ Komi: '7' });

  expect(screen.queryByText('Like 6.5 or 7')).toBeNull();
});

test('a limit counts characters, not UTF-16 code units', async () => {
  const services = await openEditor();
  const name = '𠮷'.repeat(40);

  await fillFields({ 'Black name': name });

  expect((await saveRecord(services)).info.blackName).toBe(name);
});

test('a suggested player fills in the name and the rank', async () => {
  const earlierRecord = buildRecord({
    info: { whiteName: 'Mina', whiteRank: '3k' },
  });
  await openEditor({}, [earlierRecord]);

  await fireFieldEvent('Black name', 'focus');
  await fillFields({ 'Black name': 'mi' });
  await pressButton('Use Mina 3k');

  expect(screen.getByLabelText('Black name')).toHaveDisplayValue('Mina');
  expect(screen.getByLabelText('Black rank')).toHaveDisplayValue('3k');
});

test('a new komi recounts the saved score and its result', async () => {
  const score = countAreaScore(createEmptyBoard(19));
  const services = await openEditor({ score, info: { result: 'W+7.5' } });

  await fillFields({ Komi: '0.5' });

  expect(await saveRecord(services)).toMatchObject({
    score: { margin: 0.5 },
    info: { result: 'W+0.5' },
  });
});

test('a failed save keeps the edits', async () => {
  const services = await openEditor();
  await fillFields({ Event: 'Club night' });
  services.failWrites(() => true);

  await pressButton('Save');

  expect(await screen.findByText(/^Your phone is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Event')).toHaveDisplayValue('Club night');
});

test('leaving without edits does not ask', async () => {
  await openEditor();

  await pressButton('Back');

  expect(screen.queryByLabelText('Black name')).toBeNull();
  expect(screen.queryByText('Discard your changes?')).toBeNull();
});

test('Keep editing returns to the edits', async () => {
  await openEditor();
  await fillFields({ Event: 'Club night' });

  await pressButton('Back');
  await pressInDialog('Keep editing');

  expect(screen.getByLabelText('Event')).toHaveDisplayValue('Club night');
});

test('Discard leaves the record unchanged', async () => {
  const services = await openEditor();
  await fillFields({ Event: 'Club night' });

  await pressButton('Back');
  await pressInDialog('Discard');

  expect(screen.queryByLabelText('Black name')).toBeNull();
  expect((await loadOnlyRecord(services)).info.event).toBe('');
});
