export interface Clock {
  now(): Date;
}

export type HapticEvent = 'shutter' | 'stone' | 'move';

export interface Haptics {
  trigger(event: HapticEvent): void;
}

export interface KeepAwake {
  activate(): void;
  deactivate(): void;
}

export interface Network {
  isOnline(): Promise<boolean>;
  /** Returns a function that removes `listener`. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface ScreenReader {
  isEnabled(): boolean;
  /** Returns a function that removes `listener`. */
  subscribe(listener: () => void): () => void;
}

export interface Localization {
  /** BCP 47 tags, most preferred first. */
  getLanguageTags(): string[];
}

export interface DatePickerProps {
  isVisible: boolean;
  date: Date;
  isDark: boolean;
  /** A BCP 47 tag. */
  locale: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(date: Date): void;
  onCancel(): void;
}
