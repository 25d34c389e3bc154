import { parse } from '@sabaki/sgf';
import { act, screen } from '@testing-library/react-native';
import { addMinutes } from 'date-fns/addMinutes';
import { buildRecord } from '../../dev/samples/records';
import { ServiceError } from '../../src/services/ServiceError';
import { getKey } from '../../src/storage/recordKeys';
import { pressButton, renderApp } from '../support/renderApp';

jest.useFakeTimers();

const CLOUD_LABEL = /^Save to cloud files/;
const START_DATE = new Date(2027, 0, 10, 1);

/** Problems a minute apart; each has its index as id and comment. */
function buildProblems(count, commentLength = 0) {
  return Array.from({ length: count }, (_, index) =>
    buildRecord(
      {
        id: String(index),
        type: 'problem',
        boardSize: null,
        region: { cols: 7, rows: 6, corner: 'tl' },
        info: { comment: String(index).padEnd(commentLength, '.') },
      },
      addMinutes(START_DATE, index),
    ),
  );
}

async function openSheet(records, { damagedIds = [] } = {}) {
  const services = await renderApp({ records });
  for (const id of damagedIds) {
    services.keyValueStorage.values.set(getKey('record', id), '{');
  }
  await pressButton('Select');
  await pressButton('Select all');
  await pressButton('Export');
  return services;
}

function listComments(files) {
  return files.flatMap(({ text }) => parse(text).map(tree => tree.data.C[0]));
}

test('500 problems export as one collection, oldest first', async () => {
  const problems = buildProblems(500);
  const { sharing } = await openSheet(problems);

  await pressButton('Open in another app');

  expect(sharing.sharedFiles).toMatchObject([
    { name: '2027-01-10 Collection of 500 problems.sgf' },
  ]);
  expect(listComments(sharing.sharedFiles)).toEqual(
    problems.map(({ id }) => id),
  );
});

test('separate files are numbered oldest first', async () => {
  const { sharing } = await openSheet(buildProblems(2));

  await pressButton('Separate files');
  await pressButton('Open in another app');

  expect(sharing.sharedFiles.map(({ name }) => name)).toEqual([
    '2027-01-10 Problem (1).sgf',
    '2027-01-10 Problem (2).sgf',
  ]);
  expect(listComments(sharing.sharedFiles)).toEqual(['0', '1']);
});

test('an unreadable record is reported and the others are exported', async () => {
  const { sharing } = await openSheet(buildProblems(3), { damagedIds: ['1'] });

  await screen.findByText('1 record can’t be read and is left out: Untitled');
  await pressButton('Open in another app');

  expect(listComments(sharing.sharedFiles)).toEqual(['0', '2']);
});

test('no export is offered when every record is unreadable', async () => {
  await openSheet(buildProblems(2), { damagedIds: ['0', '1'] });

  await screen.findByText(/^2 records can’t be read/);

  expect(screen.queryByLabelText('Copy SGF')).toBeNull();
});

test('more than 100 separate files can go to the cloud only', async () => {
  await openSheet(buildProblems(101));

  await pressButton('Separate files');

  expect(screen.getByText(/up to 100 files at once/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toBeDisabled();
  expect(screen.getByLabelText('Open in another app')).toBeDisabled();
  expect(screen.getByLabelText(CLOUD_LABEL)).toBeEnabled();
});

test('a collection that is too large for the clipboard cannot be copied', async () => {
  await openSheet(buildProblems(500, 500));

  expect(await screen.findByText(/^Too large to copy/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Copy SGF')).toBeDisabled();
});

describe('saving three separate files to the cloud', () => {
  /** Runs `beforeSecondUpload` once, when the first file has been saved. */
  async function startSaving(beforeSecondUpload) {
    const { cloudFiles } = await openSheet(buildProblems(3));
    const { upload } = cloudFiles;
    jest
      .spyOn(cloudFiles, 'upload')
      .mockImplementationOnce(upload)
      .mockImplementationOnce(async (name, text) => {
        await beforeSecondUpload();
        await upload(name, text);
      });
    await pressButton('Separate files');
    await pressButton(CLOUD_LABEL);
    return cloudFiles;
  }

  function rejectAsFull() {
    return Promise.reject(new ServiceError('cloudFull', 'no space'));
  }

  test('shows its progress', async () => {
    await startSaving(() => new Promise(() => {}));

    expect(await screen.findByText(/^1 of 3 files saved/)).toBeOnTheScreen();
  });

  test('says how many files were saved before a failure, and why it failed', async () => {
    await startSaving(rejectAsFull);

    expect(await screen.findByText(/^Only 1 of 3 files/)).toBeOnTheScreen();
    expect(screen.getByText(/^Your Dropbox is full/)).toBeOnTheScreen();
  });

  test('continues with the remaining files after a failure', async () => {
    const cloudFiles = await startSaving(rejectAsFull);

    await pressButton(CLOUD_LABEL);

    await screen.findByText('Saved to Dropbox');
    expect(listComments(cloudFiles.files)).toEqual(['0', '1', '2']);
  });

  test('stops after the current file when the sheet is closed', async () => {
    let finishUpload;
    const cloudFiles = await startSaving(
      () => new Promise(resolve => (finishUpload = resolve)),
    );

    await pressButton('Close');
    await act(async () => finishUpload());

    await screen.findByText('Stopped after saving 2 of 3 files');
    expect(listComments(cloudFiles.files)).toEqual(['0', '1']);
  });
});
