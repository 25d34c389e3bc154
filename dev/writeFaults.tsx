import { useImperativeHandle, useRef, type ReactElement } from 'react';
import type { AppServices } from '../src/services';
import type {
  Camera,
  CameraHandle,
  CameraViewProps,
} from '../src/services/camera';
import { ServiceError } from '../src/services/ServiceError';

/** The methods whose phone adapters write to the database, a file or the keychain. */
const WRITE_METHODS = {
  keyValueStorage: ['setMany', 'removeMany'],
  fileSystem: ['copyToDocuments', 'removePath', 'removeTemporaryFile'],
  // Each creates a temporary file.
  imageCodec: ['decodePhoto', 'encodeJpeg'],
  photoPicker: ['pickPhoto'],
  sharing: ['shareFiles', 'composeMail'],
  // Each changes the token in secure storage.
  cloudFiles: ['link', 'unlink'],
} as const satisfies {
  [Name in keyof AppServices]?: ReadonlyArray<keyof AppServices[Name]>;
};

export const WRITE_OPERATIONS = [
  ...Object.values(WRITE_METHODS).flat(),
  'takePhoto',
] as const;
export type WriteOperation = (typeof WRITE_OPERATIONS)[number];

type FaultPredicate = (operation: WriteOperation) => boolean;
type Write = (...args: never[]) => Promise<unknown>;
type GuardWrite = <Method extends Write>(
  operation: WriteOperation,
  write: Method,
) => Method;

export interface WriteFaults {
  /** Each write for which `shouldFail` returns true rejects with `storageFull`; null ends the faults. */
  failWrites(shouldFail: FaultPredicate | null): void;
}

/** `takePhoto` writes a temporary file, and is reachable only through the view's ref. */
function guardCameraView(
  { View }: Camera,
  guardWrite: GuardWrite,
): Camera['View'] {
  return function GuardedCameraView({
    ref,
    ...props
  }: CameraViewProps): ReactElement {
    const viewRef = useRef<CameraHandle>(null);
    useImperativeHandle(ref, () => {
      const handle = viewRef.current as CameraHandle;
      return {
        ...handle,
        takePhoto: guardWrite('takePhoto', handle.takePhoto),
      };
    });
    return <View {...props} ref={viewRef} />;
  };
}

/** Wraps `services` so that each of `WRITE_OPERATIONS` can be made to fail. */
export function addWriteFaults<Services extends AppServices>(
  services: Services,
): Services & WriteFaults {
  let shouldFail: FaultPredicate | null = null;

  const guardWrite: GuardWrite = (operation, write) =>
    (async (...args) => {
      if (shouldFail?.(operation)) {
        throw new ServiceError(
          'storageFull',
          `injected failure of ${operation}`,
        );
      }
      return write(...args);
    }) as typeof write;

  const guardedServices = Object.entries(WRITE_METHODS).map(
    ([name, operations]) => {
      const service = { ...Reflect.get(services, name) } as Record<
        WriteOperation,
        Write
      >;
      for (const operation of operations) {
        service[operation] = guardWrite(operation, service[operation]);
      }
      return [name, service];
    },
  );

  return {
    ...services,
    ...Object.fromEntries(guardedServices),
    camera: {
      ...services.camera,
      View: guardCameraView(services.camera, guardWrite),
    },
    failWrites(predicate: FaultPredicate | null) {
      shouldFail = predicate;
    },
  };
}
