import { attachPhoto, isPhotoNeeded, listPhotoUris } from '../../src/live';
import { setPoints } from '../go/notation';
import { applyFrame, startGame } from './simulatedRecording';

describe('a move that appears in one frame and is committed in the next', () => {
  const board = setPoints('B E5');
  const firstState = applyFrame(startGame(), board);
  const secondState = applyFrame(attachPhoto(firstState, 'first.jpg'), board);

  test('needs a photo of the first frame only', () => {
    expect([firstState, secondState].map(isPhotoNeeded)).toEqual([true, false]);
  });

  test('keeps that photo', () => {
    expect(secondState.moves[0].photoUri).toBe('first.jpg');
  });
});

describe('a proposal that grows over two frames', () => {
  const firstState = attachPhoto(
    applyFrame(startGame(), setPoints('B E5, W C3')),
    'first.jpg',
  );
  const secondState = attachPhoto(
    applyFrame(firstState, setPoints('B E5, W C3, B G7')),
    'second.jpg',
  );

  test('keeps the photo of each move', () => {
    expect(secondState.proposal.moves.map(move => move.photoUri)).toEqual([
      'first.jpg',
      'first.jpg',
      'second.jpg',
    ]);
  });

  test('lists a shared photo once', () => {
    expect(listPhotoUris(secondState)).toEqual(['first.jpg', 'second.jpg']);
  });
});
