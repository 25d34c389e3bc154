export * from './applyDraft';
export * from './createDraft';
export * from './editShape';
export * from './editStones';
export * from './geometry';
