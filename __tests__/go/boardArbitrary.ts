import fc from 'fast-check';

const rowArbitrary = fc.array(fc.constantFrom('B', 'W', null), {
  minLength: 9,
  maxLength: 9,
});

/** Any 9×9 arrangement of stones, legal or not. */
export const boardArbitrary = fc.array(rowArbitrary, {
  minLength: 9,
  maxLength: 9,
});
