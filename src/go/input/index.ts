export { parseCount, parseKomi } from './numbers';
export { parseResult } from './parseResult';
