/** Methods reject with a `ServiceError`: `offline`, `timeout` or a `cloud…` code. */
export interface CloudFiles {
  /** Resolves with `cancelled` when the user abandons the sign-in. */
  link(): Promise<'linked' | 'cancelled'>;
  unlink(): Promise<void>;
  /** Never overwrites an existing file. */
  upload(name: string, text: string): Promise<void>;
}
