const EXACT_DIGITS = 15;
const MINUS = /^[-\u2212\u2010-\u2014]/;
const SIGN = /^[-+\u2212\u2010-\u2014]\s*/;

// Keypads set to these scripts type their own digits: Arabic, Persian, Devanagari, Bengali, full width.
const LOCAL_ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xff10];

const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
const COMMA_OR_THOUSANDS = /^[1-9]\d{0,2},\d{3}$/;
const GROUPED = [
  /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d*)$/,
];

function latinDigit(character) {
  const code = character.charCodeAt(0);
  const zero = LOCAL_ZEROS.find((start) => code >= start && code <= start + 9);
  if (zero) return String(code - zero);
  return character === '\u066b' ? '.' : character;
}

/** Reads a number as people type it. Gives `{value}`, `{problem}`, or `{}` for blank text. */
export function readTypedNumber(text) {
  const trimmed = text.trim().replace(/[\u0660-\uff19]/g, latinDigit);
  if (trimmed === '') return {};

  const sign = MINUS.test(trimmed) ? '-' : '';
  const unsigned = trimmed.replace(SIGN, '');
  if (COMMA_OR_THOUSANDS.test(unsigned)) {
    const readings = ['', '.'].map((mark) => Number(sign + unsigned.replace(',', mark)));
    return { problem: `Write ${readings.join(' or ')}` };
  }

  const parts = [PLAIN, ...GROUPED].map((form) => form.exec(unsigned)).find(Boolean);
  if (!parts || !/\d/.test(unsigned)) return { problem: 'Enter a number' };

  const whole = parts[1].replace(/\D/g, '');
  const fraction = parts[2] ?? '';
  const digits = whole.replace(/^0+/, '').length + fraction.replace(/0+$/, '').length;
  if (digits > EXACT_DIGITS) return { problem: `Use ${EXACT_DIGITS} digits or fewer` };

  // Adding zero turns -0 into 0, which is what JSON would make of it.
  return { value: Number(`${sign}0${whole}.${fraction}0`) + 0 };
}

/** A number as text that `readTypedNumber` reads back, with a true minus sign. */
export function formatNumber(value) {
  const short = String(value);
  const plain = short.includes('e')
    ? value.toLocaleString('en-US', { useGrouping: false, maximumFractionDigits: 20 })
    : short;
  return plain.replace('-', '\u2212');
}

/** The ± key, for keypads that have no minus. */
export function flipSign(text) {
  const typed = text.trimStart();
  return (MINUS.test(typed) ? '' : '\u2212') + typed.replace(SIGN, '');
}
