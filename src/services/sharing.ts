export interface TextFile {
  name: string;
  text: string;
}

export type SharingOutcome = 'completed' | 'cancelled';

export interface MailDraft {
  subject: string;
  body: string;
  files: TextFile[];
}

export interface Sharing {
  /** Opens the system share sheet with SGF files. */
  shareFiles(files: TextFile[]): Promise<SharingOutcome>;
  /** Completes when the composer opens, not when the mail is sent. Rejects with `mailUnavailable`. */
  composeMail(draft: MailDraft): Promise<SharingOutcome>;
}

export interface Clipboard {
  setText(text: string): Promise<void>;
}
