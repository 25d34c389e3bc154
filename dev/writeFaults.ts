import type { AppServices } from '../src/services';
import { ServiceError } from '../src/services/ServiceError';

export type WriteOperation =
  | 'setMany'
  | 'removeMany'
  | 'copyToDocuments'
  | 'removePath';
type WritingServices = Pick<AppServices, 'keyValueStorage' | 'fileSystem'>;

export interface WriteFaults {
  /** Each write for which `shouldFail` returns true rejects with `storageFull`; null ends the faults. */
  failWrites(shouldFail: ((operation: WriteOperation) => boolean) | null): void;
}

/** Wraps storage and files so that their writes can be made to fail. */
export function addWriteFaults<Services extends WritingServices>(
  services: Services,
): Services & WriteFaults {
  const { keyValueStorage, fileSystem } = services;
  let shouldFail: ((operation: WriteOperation) => boolean) | null = null;

  function guardWrite<Args extends unknown[]>(
    operation: WriteOperation,
    write: (...args: Args) => Promise<void>,
  ): (...args: Args) => Promise<void> {
    return async (...args) => {
      if (shouldFail?.(operation)) {
        throw new ServiceError(
          'storageFull',
          `injected failure of ${operation}`,
        );
      }
      await write(...args);
    };
  }

  return {
    ...services,
    keyValueStorage: {
      ...keyValueStorage,
      setMany: guardWrite('setMany', keyValueStorage.setMany),
      removeMany: guardWrite('removeMany', keyValueStorage.removeMany),
    },
    fileSystem: {
      ...fileSystem,
      copyToDocuments: guardWrite(
        'copyToDocuments',
        fileSystem.copyToDocuments,
      ),
      removePath: guardWrite('removePath', fileSystem.removePath),
    },
    failWrites(predicate: typeof shouldFail) {
      shouldFail = predicate;
    },
  };
}
