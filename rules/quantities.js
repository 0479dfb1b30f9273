import { readTypedNumber } from './numbers.js';

// "1.000" is a thousand to some and one to others.
const THOUSANDS_OR_DECIMALS = /^[^.,]+[.,]\p{Nd}{3}\s*$/u;

/** A quantity as typed: its number, null if blank, or else the text itself, which no rule accepts. */
export function quantityFrom(text) {
  const { value = null, problem } = readTypedNumber(text);
  return problem || THOUSANDS_OR_DECIMALS.test(text) ? text : value;
}

/** Names the cause where a quantity was kept as text because it can be read in two ways. */
export const ambiguityOf = (quantity) =>
  typeof quantity === 'string' && THOUSANDS_OR_DECIMALS.test(quantity)
    ? 'Write it with no comma or point'
    : null;
