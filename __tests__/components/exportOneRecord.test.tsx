import { act, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { buildRecord } from '../../dev/samples/records';
import { ToastView } from '../../src/components/ToastHost/ToastView';
import { serializeSgf } from '../../src/go/sgf';
import { ServiceError } from '../../src/services/ServiceError';
import { pressButton, renderApp } from '../support/renderApp';

jest.useFakeTimers();

const RECORD = buildRecord({ info: { blackName: 'Mina', whiteName: 'Tomas' } });
const FILE = {
  name: '2027-01-10 Mina vs Tomas.sgf',
  text: serializeSgf(RECORD),
};
const CLOUD_LABEL = /^Save to cloud files/;

async function openSheet({ isOnline = true } = {}) {
  const services = await renderApp({ records: [RECORD] });
  services.network.setOnline(isOnline);
  await pressButton(/^Mina vs Tomas/);
  await pressButton('Export');
  await screen.findByText(FILE.name);
  return services;
}

function expectIdleSheet() {
  expect(screen.getByLabelText('Copy SGF')).toBeEnabled();
  expect(screen.queryByLabelText('Loading')).toBeNull();
}

test('Open in another app shares the file and closes the sheet', async () => {
  const { sharing } = await openSheet();

  await pressButton('Open in another app');

  expect(await screen.findByText('SGF shared')).toBeOnTheScreen();
  expect(sharing.sharedFiles).toEqual([FILE]);
  expect(screen.queryByText(FILE.name)).toBeNull();
});

test('E-mail opens a draft with the file attached and leaves the sheet open', async () => {
  const { sharing } = await openSheet();

  await pressButton('E-mail');

  expect(await screen.findByText('E-mail draft opened')).toBeOnTheScreen();
  expect(sharing.mailDrafts).toMatchObject([{ files: [FILE] }]);
  expectIdleSheet();
});

test('E-mail without a mail account explains the failure', async () => {
  const { sharing } = await openSheet();
  jest
    .spyOn(sharing, 'composeMail')
    .mockRejectedValue(new ServiceError('mailUnavailable', 'no account'));

  await pressButton('E-mail');

  expect(await screen.findByText(/^No mail account/)).toBeOnTheScreen();
});

test.each(['E-mail', 'Open in another app', CLOUD_LABEL])(
  'cancelling %s is neither an error nor a success',
  async label => {
    const { cloudFiles, sharing } = await openSheet();
    sharing.setOutcome('cancelled');
    cloudFiles.setMode('cancel');

    await pressButton(label);

    expect(screen.UNSAFE_queryByType(ToastView)).toBeNull();
    expect(cloudFiles.files).toEqual([]);
    expectIdleSheet();
  },
);

test('the sheet says when the phone is offline', async () => {
  await openSheet({ isOnline: false });

  expect(await screen.findByText(/^You are offline/)).toBeOnTheScreen();
});

test('E-mail is refused offline', async () => {
  const { sharing } = await openSheet({ isOnline: false });

  await pressButton('E-mail');

  expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  expect(sharing.mailDrafts).toEqual([]);
});

test.each([
  ['Copy SGF', 'SGF copied'],
  ['Open in another app', 'SGF shared'],
])('%s works offline', async (label, expectedToast) => {
  await openSheet({ isOnline: false });

  await pressButton(label);

  expect(await screen.findByText(expectedToast)).toBeOnTheScreen();
});

test('only the first cloud save links the account', async () => {
  const { cloudFiles } = await openSheet();
  const link = jest.spyOn(cloudFiles, 'link');

  await pressButton(CLOUD_LABEL);
  await screen.findByText('Saved to Dropbox');
  await pressButton('Export');
  await pressButton(CLOUD_LABEL);

  expect(link).toHaveBeenCalledTimes(1);
  expect(cloudFiles.files).toEqual([FILE, FILE]);
});

test('after an expired link, the next cloud save links again', async () => {
  const { cloudFiles } = await openSheet();
  const link = jest.spyOn(cloudFiles, 'link');
  jest
    .spyOn(cloudFiles, 'upload')
    .mockRejectedValueOnce(new ServiceError('cloudLinkExpired', 'revoked'));

  await pressButton(CLOUD_LABEL);
  await screen.findByText(/^Your Dropbox link has ended/);
  await pressButton(CLOUD_LABEL);

  expect(link).toHaveBeenCalledTimes(2);
  expect(cloudFiles.files).toEqual([FILE]);
});

test('a refused link shows its reason and ends the spinner', async () => {
  const { cloudFiles } = await openSheet();
  cloudFiles.setMode('refuse');

  await pressButton(CLOUD_LABEL);

  expect(await screen.findByText(/access was not allowed/)).toBeOnTheScreen();
  expectIdleSheet();
});

test('a second tap during an upload does nothing', async () => {
  const { cloudFiles } = await openSheet();
  let finishUpload;
  const upload = jest
    .spyOn(cloudFiles, 'upload')
    .mockReturnValue(new Promise(resolve => (finishUpload = resolve)));

  await pressButton(CLOUD_LABEL);
  await pressButton(CLOUD_LABEL);
  await act(async () => finishUpload());

  expect(upload).toHaveBeenCalledTimes(1);
});

test('a tap on the closing sheet does not upload again', async () => {
  const { cloudFiles } = await openSheet();
  // A real modal stays mounted while it fades out; the mock unmounts at once.
  const { render } = Modal.prototype;
  const renderModal = jest
    .spyOn(Modal.prototype, 'render')
    .mockImplementation(function () {
      return render.call({ props: { ...this.props, visible: true } });
    });
  const upload = jest.spyOn(cloudFiles, 'upload');
  await pressButton(CLOUD_LABEL);
  expect(screen.getByText('Saved to Dropbox')).toBeOnTheScreen();

  await pressButton(CLOUD_LABEL);

  renderModal.mockRestore();
  expect(screen.getByText('Saved to Dropbox')).toBeOnTheScreen();
  expect(upload).toHaveBeenCalledTimes(1);
});
