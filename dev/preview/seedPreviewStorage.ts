import { getMainBoard } from '../../src/go/replay';
import type { AppServices } from '../../src/services';
import { STORED_PHOTO_SIZE } from '../../src/services/images';
import { getKey } from '../../src/storage/recordKeys';
import { createAppScope } from '../../src/store';
import type { GameRecord } from '../../src/types/record';
import { createLargeLibrary, createSampleRecords } from '../samples/records';
import { storeRecords, storeUnlock } from '../samples/seedStorage';
import { renderBoardScene } from '../synthetic';
import type { ControlValues } from './controls';

const LARGE_LIBRARY_SIZE = 2000;

async function addRenderedPhoto(
  services: AppServices,
  record: GameRecord,
): Promise<GameRecord> {
  const { image, grid } = renderBoardScene({
    board: getMainBoard(record),
    seed: 1,
    width: 640,
    height: 640,
  });
  const sourceUri = await services.imageCodec.encodeJpeg(
    image,
    STORED_PHOTO_SIZE,
  );
  const photoUri = await createAppScope(services).photos.importPhoto(
    record.id,
    sourceUri,
  );
  return { ...record, photoUri, grid };
}

async function storeSampleLibrary(services: AppServices): Promise<void> {
  const [game, finished, ...others] = createSampleRecords(services.clock.now());
  await storeRecords(services, [
    game,
    await addRenderedPhoto(services, finished),
    ...others,
  ]);
}

/** Writes the records and unlocks that the preview's controls ask for, each library once. */
export async function seedPreviewStorage(
  services: AppServices,
  { library, unlock }: ControlValues,
): Promise<void> {
  const { keyValueStorage, clock } = services;
  if (unlock !== 'none') {
    await storeUnlock(services, unlock);
  }

  const seededKey = `previewSeed:${library}`;
  if (
    library === 'none' ||
    (await keyValueStorage.getMany([seededKey]))[seededKey]
  ) {
    return;
  }
  if (library === 'large') {
    await storeRecords(
      services,
      createLargeLibrary(LARGE_LIBRARY_SIZE, clock.now()),
    );
  } else {
    await storeSampleLibrary(services);
  }
  if (library === 'damaged') {
    await keyValueStorage.setMany({
      [getKey('record', 'damaged')]: '{"schemaVersion":',
      [getKey('record', 'sample-resigned')]: '{"schemaVersion":',
    });
  }
  await keyValueStorage.setMany({ [seededKey]: '1' });
}
