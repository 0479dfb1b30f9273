export const LIMITS = {
  questions: 200,
  options: 100,
  lines: 500,
  quantity: 1_000_000,
  code: 64,
  passwordMin: 8,
  password: 128,
  draftAnswer: 2000,
  text: 500,
  page: 50,
  largestPage: 200,
  searchMin: 2,
  searchResults: 50,
};

/** Counts Unicode code points, which is what every limit means by a character. */
export const characterCount = (text) => Array.from(text).length;

export const isBlank = (text) => text.trim() === '';

/** Why a required piece of text cannot be stored, or null. */
export function textProblem(text, limit = LIMITS.text) {
  if (isBlank(text)) return 'Required';
  return characterCount(text.trim()) > limit ? `Must be ${limit} characters or fewer` : null;
}
