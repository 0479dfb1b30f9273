import { screen } from '@testing-library/react-native';
import { choose, renderApp, tap, type } from './renderApp';

/** The administrator's Templates tab. Gives the device. */
export async function openTemplates(site, storage) {
  const device = await renderApp(site, 'admin', storage);
  await tap('Templates', 'tab');
  return device;
}

export async function editSampleTemplate(site) {
  const device = await openTemplates(site);
  await tap(/^Forklift check/);
  return device;
}

export const openQuestion = (number) => tap(new RegExp(`^${number}\\. `));

export async function reword(number, text) {
  await openQuestion(number);
  await type('Wording', text);
}

export async function addQuestion(text, typeName) {
  await tap('Add question');
  await type('Wording', text);
  if (typeName) await choose('Answer type', typeName);
}

export async function saveWith(confirmation) {
  await tap('Save');
  await tap(confirmation);
}

export function expectTexts(...texts) {
  for (const text of texts) expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
}
