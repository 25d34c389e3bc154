export { createCollectionFileName, createFileNames } from './fileNames';
export { serializeSgf } from './serializeSgf';
