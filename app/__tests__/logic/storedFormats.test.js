// Each file in storedDevices is a handheld as a release left it. Add one for a new format; never edit one.
import { clashChoices, inputFor } from '../../../rules/draft';
import { selectActiveTemplates, selectDrafts } from '../../redux/workSlice';
import { deviceOn } from '../../test-utils/handheld';
import { createStandIn } from '../../test-utils/standIn';
import format1 from './storedDevices/format1.json';

test('a handheld in format 1 opens signed in, with its templates, its clash and its unsent work', async () => {
  jest.useFakeTimers();
  const sent = {};
  const neverAnswered = createStandIn().callsThrough((name, args) => new Promise(() => (sent[name] = args)));
  const device = deviceOn({ connect: () => neverAnswered });
  for (const [key, stored] of Object.entries(format1))
    device.storage.entries.set(key, JSON.stringify(stored));
  await device.start();
  await jest.advanceTimersByTimeAsync(10);

  const state = device.store.getState();
  const [template] = selectActiveTemplates(state);
  const [unsent, clashing] = selectDrafts(state);
  expect(state.session.profile.displayName).toBe('Picker One');
  expect(clashChoices(clashing, 'charge')).toEqual([18, 21]);
  expect(unsent).toMatchObject({ answers: { brakes: false, charge: 3.5 }, review: 'unsent' });
  expect(inputFor(unsent, template.questions[1])).toBe('3,5');
  expect(sent.createRun[0].answers).toEqual({ brakes: false });
  expect(sent.saveLine[2]).toMatchObject({ pickedQty: 5 });
});
