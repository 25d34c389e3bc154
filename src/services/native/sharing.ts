import { Platform } from 'react-native';
import Share, { type ShareOptions, Social } from 'react-native-share';
import { ServiceError } from '../ServiceError';
import type { MailDraft, Sharing, SharingOutcome, TextFile } from '../sharing';
import { writeExportFiles } from './temporaryFiles';

const SGF_MIME_TYPE = 'application/x-go-sgf';

async function openShareSheet(
  files: TextFile[],
  options: ShareOptions,
): Promise<SharingOutcome> {
  const urls = await writeExportFiles(files);
  const { success } = await Share.open({
    // On Android `urls` selects ACTION_SEND_MULTIPLE, which few Go apps accept.
    ...(urls.length === 1 ? { url: urls[0] } : { urls }),
    type: SGF_MIME_TYPE,
    failOnCancel: false,
    ...options,
  });
  // On Android `success` is the receiving app's result code, which most apps leave as canceled.
  return success ? 'completed' : 'cancelled';
}

async function openIosComposer(draft: MailDraft): Promise<SharingOutcome> {
  const [url] = await writeExportFiles(draft.files);
  try {
    // The result's `success` is always false for mail, so only a rejection is a failure.
    await Share.shareSingle({
      social: Social.Email,
      url,
      type: SGF_MIME_TYPE,
      // The library appends the extension of `url`.
      filename: draft.files[0].name.replace(/\.sgf$/, ''),
      subject: draft.subject,
      message: draft.body,
    });
  } catch (cause) {
    throw new ServiceError('mailUnavailable', 'Mail composer did not open', {
      cause,
    });
  }
  return 'completed';
}

export const sharing: Sharing = {
  shareFiles: files => openShareSheet(files, { showAppsToView: true }),
  composeMail(draft) {
    // Social.Email opens only Gmail on Android, and on iOS it percent-encodes the
    // names of several attachments. The share sheet offers the mail apps instead.
    if (Platform.OS === 'ios' && draft.files.length === 1) {
      return openIosComposer(draft);
    }
    return openShareSheet(draft.files, {
      subject: draft.subject,
      message: draft.body,
    });
  },
};
