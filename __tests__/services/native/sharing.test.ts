import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { sharing } from '../../../src/services/native/sharing';

jest.mock('react-native-fs', () => require('./support/reactNativeFs.mock'));
jest.mock('react-native-share', () => ({
  __esModule: true,
  default: { open: jest.fn(), shareSingle: jest.fn() },
  Social: { Email: 'email' },
}));

const GAME = { name: '2027-01-10 黒 vs 白.sgf', text: '(;PB[黒])' };
const PROBLEM = { name: 'problem #1 100%.sgf', text: '(;AB[aa])' };
const DRAFT = { subject: 'Game', body: 'Attached.', files: [GAME] };

const readUrl = url => readFileSync(fileURLToPath(url), 'utf8');

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  Share.open.mockReset().mockResolvedValue({ success: true });
  Share.shareSingle.mockReset().mockResolvedValue({ success: false });
});

test('shares one file under its own name as SGF', async () => {
  expect(await sharing.shareFiles([GAME])).toBe('completed');

  const [{ url, type }] = Share.open.mock.calls[0];
  expect(type).toBe('application/x-go-sgf');
  expect(fileURLToPath(url).endsWith(`/${GAME.name}`)).toBe(true);
  expect(readUrl(url)).toBe(GAME.text);
});

test('shares several files, also with URI syntax in a name', async () => {
  await sharing.shareFiles([GAME, PROBLEM]);

  const [{ urls }] = Share.open.mock.calls[0];
  expect(urls.map(readUrl)).toEqual([GAME.text, PROBLEM.text]);
});

test('reports a dismissed share sheet as cancelled', async () => {
  Share.open.mockResolvedValue({ success: false, dismissedAction: true });

  expect(await sharing.shareFiles([GAME])).toBe('cancelled');
});

test('opens the iOS composer with the file attached', async () => {
  expect(await sharing.composeMail(DRAFT)).toBe('completed');

  const [options] = Share.shareSingle.mock.calls[0];
  expect(options).toMatchObject({
    social: 'email',
    subject: 'Game',
    message: 'Attached.',
    filename: '2027-01-10 黒 vs 白',
  });
  expect(readUrl(options.url)).toBe(GAME.text);
});

test('rejects with mailUnavailable when iOS has no mail account', async () => {
  Share.shareSingle.mockRejectedValue(
    new Error('Mail services are not available.'),
  );

  await expect(sharing.composeMail(DRAFT)).rejects.toMatchObject({
    code: 'mailUnavailable',
  });
});

test.each([
  ['android', [GAME]],
  ['ios', [GAME, PROBLEM]],
])('mails through the share sheet on %s', async (platform, files) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await sharing.composeMail({ ...DRAFT, files });

  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({ subject: 'Game', message: 'Attached.' }),
  );
});
