import { test as base, expect } from './fixtures.js';

export { expect };

export const test = base.extend({
  supervisor: async ({ site }, provide) =>
    provide(await site.user('supervisor', { displayName: 'Supervisor One' })),
  colleague: async ({ site }, provide) => provide(await site.user('picker', { displayName: 'Picker Two' })),
});

export async function openIndent(handheld, { number }, list = 'Ready') {
  await handheld.tab('Indents').click();
  await handheld.tab(list).click();
  await handheld.button(new RegExp(`^${number}`)).click();
}

export async function startIndent(handheld, indent) {
  await openIndent(handheld, indent);
  await handheld.tap('Start picking');
  await expect(handheld.button('Complete picking')).toBeVisible();
}

/** The controls of the line at a location. */
export function lineAt(handheld, location) {
  const named = (what) => new RegExp(`^${what}\\b.* at ${location}$`);
  return {
    quantity: handheld.field(named('Picked')),
    all: handheld.button(named('All')),
    short: handheld.button(named('Short')),
    reason: handheld.field(named('Reason')),
  };
}

/** In an open lookup, types `typed` and chooses the row that shows `name`. */
export async function lookUp({ page }, name, typed = name) {
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('textbox').fill(typed);
  await sheet.getByText(name, { exact: true }).click();
}

/** From a tab, fills the editor with a new indent. Each of `lines` is `[item, location, quantity]`. */
export async function writeIndent(handheld, { number, destination = 'Dock 1', lines = [] }) {
  await handheld.tab('Indents').click();
  await handheld.tap('New indent');
  await handheld.field('Indent number').fill(number);
  await handheld.field('Destination').fill(destination);
  for (const [index, [item, location, quantity]] of lines.entries()) {
    await handheld.tap('Add line');
    await lookUp(handheld, item);
    await lookUp(handheld, location);
    await handheld.field(`Quantity, line ${index + 1}`).fill(quantity);
  }
}
