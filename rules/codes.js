/** Going through upper case makes "ß" meet "SS"; a Greek word's last sigma is the same letter as the rest. */
export const foldCase = (text) => text.toLowerCase().toUpperCase().toLowerCase().replace(/ς/g, 'σ');

/** Two codes, indent numbers or usernames are the same if their keys are. */
export const codeKey = (code) => foldCase(code.trim()).normalize('NFC');

/** Orders by code unit, which gives the same order on every system. */
export const compareText = (left, right) => Number(left > right) - Number(left < right);
