import { choose, renderApp, tap, type } from './renderApp';

export const CHARGE = 'Battery charge (required)';

/** Signs the picker in and starts the sample template. Gives the device. */
export async function startChecklist(site, storage) {
  const device = await renderApp(site, 'picker', storage);
  await tap('Checklists', 'tab');
  await tap('New checklist');
  await tap('Forklift check');
  return device;
}

export async function fillComplete() {
  await tap('Yes', 'radio');
  await type(CHARGE, '80');
  await choose('Which truck? (required)', 'FL-01');
}

export async function submit() {
  await tap('Submit');
  await tap('Submit checklist');
}

export const runsOn = (site) => site.as('supervisor').listRuns().items;
