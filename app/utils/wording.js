export const ROLE_NAMES = { picker: 'Picker', supervisor: 'Supervisor', admin: 'Administrator' };

/** "1 draft", "2 drafts". */
export const counted = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

/** Joins the parts that are there with middle dots. */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

export const capitalised = (text) => text.charAt(0).toUpperCase() + text.slice(1);

export function initialsOf(name) {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map((word) => Array.from(word)[0].toUpperCase()).join('');
}
