export { EMPTY_BOARD, formatMoves, parsePoint } from '../go/notation';
