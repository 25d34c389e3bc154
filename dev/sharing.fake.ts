import type {
  Clipboard,
  MailDraft,
  Sharing,
  SharingOutcome,
  TextFile,
} from '../src/services/sharing';

export interface FakeSharing extends Sharing {
  sharedFiles: TextFile[];
  mailDrafts: MailDraft[];
  setOutcome(outcome: SharingOutcome): void;
}

export function createFakeSharing(): FakeSharing {
  const sharedFiles: TextFile[] = [];
  const mailDrafts: MailDraft[] = [];
  let outcome: SharingOutcome = 'completed';
  return {
    sharedFiles,
    mailDrafts,
    async shareFiles(files) {
      sharedFiles.push(...files);
      return outcome;
    },
    async composeMail(draft) {
      mailDrafts.push(draft);
      return outcome;
    },
    setOutcome(value) {
      outcome = value;
    },
  };
}

export interface FakeClipboard extends Clipboard {
  getText(): string;
}

export function createFakeClipboard(): FakeClipboard {
  let text = '';
  return {
    getText: () => text,
    async setText(value) {
      text = value;
    },
  };
}
