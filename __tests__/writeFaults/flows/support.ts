import { screen } from '@testing-library/react-native';
import { storeRecords } from '../../../dev/samples/seedStorage';
import { createBlankImage } from '../../support/capture';
import { pressButton, renderApp } from '../../support/renderApp';

/** Matches the record that the harness stores before every flow. */
export const UNRELATED = { info: { blackName: 'Ada' }, photoUri: true };

export function hasText(text) {
  return screen.queryAllByText(text).length > 0;
}

export function hasLabel(label) {
  return screen.queryAllByLabelText(label).length > 0;
}

export async function pressButtons(...labels) {
  for (const label of labels) {
    await pressButton(label);
  }
}

export async function storePhoto({ fileSystem, imageCodec }, path) {
  const uri = await imageCodec.encodeJpeg(createBlankImage());
  await fileSystem.copyToDocuments(uri, path);
}

/** Stores `records` and a file for each photo that they refer to. */
export async function storeWithPhotos(services, records) {
  await storeRecords(services, records);
  const owners = records.flatMap(record => [record, ...record.moves]);
  for (const path of owners.flatMap(({ photoUri }) => photoUri ?? [])) {
    await storePhoto(services, path);
  }
}

/** Gives each of `moves` a photo in the directory of `recordId`. */
export function addMovePhotos(recordId, moves) {
  return moves.map(move => ({
    ...move,
    photoUri: `photos/${recordId}/${move.index}.jpg`,
  }));
}

/** Opens `record`, which has no player names. */
export async function openRecord(services, record, unlock = null) {
  await storeWithPhotos(services, [record]);
  await renderApp({ services, unlock });
  await pressButton(/^Untitled/);
}
