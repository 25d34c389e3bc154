import type {
  Sharing,
  SharingOutcome,
  TextFile,
} from '../../src/services/sharing';

async function downloadFiles(files: TextFile[]): Promise<SharingOutcome> {
  for (const { name, text } of files) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(
      new Blob([text], { type: 'application/x-go-sgf' }),
    );
    link.download = name;
    link.click();
  }
  return 'completed';
}

/** Downloads shared and mailed files. */
export const browserSharing: Sharing = {
  shareFiles: downloadFiles,
  composeMail: ({ files }) => downloadFiles(files),
};
