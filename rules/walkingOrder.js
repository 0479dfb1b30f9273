import { codeKey, compareText } from './codes.js';
import { LIMITS } from './limits.js';

// Padded to the longest code, numbers of any size compare as text the way they do by value.
const walkingKey = (code) => codeKey(code).replace(/\d+/g, (digits) => digits.padStart(LIMITS.code, '0'));

/** Lines by location code, A-2 before A-10. Those at one location keep their order. */
export const inWalkingOrder = (lines) =>
  lines
    .map((line, index) => ({ line, index, key: walkingKey(line.locationCode) }))
    .sort((left, right) => compareText(left.key, right.key) || left.index - right.index)
    .map(({ line }) => line);
