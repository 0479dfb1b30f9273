import * as fc from 'fast-check';
import { selectRecords } from '../../redux/workSlice';
import { indentKey } from '../../services/offline/indentCopies';
import { deviceOn, signInOn } from '../../test-utils/handheld';
import { stockedSite } from '../../test-utils/sampleIndents';

jest.useFakeTimers();
const pass = (milliseconds) => jest.advanceTimersByTimeAsync(milliseconds);
const recordsOn = (device) => selectRecords(device.store.getState());

async function pickerAtWork(site = stockedSite(), through = site) {
  const device = deviceOn(through);
  await signInOn(device, 'picker');
  const { indents, api } = device.workspace();
  return { site, device, indent: await indents.change(site.readyIndent().id, api.startIndent) };
}

const enter = ({ device, indent }, place, pickedQty) =>
  device.workspace().lines.edit(indent, indent.lines[place], { pickedQty });

/** The quantities that the screen would show with no network. */
async function shownOn({ device, indent }) {
  const copy = await device.workspace().reads.recall(indentKey(indent.id));
  return copy.lines.map((line) => (recordsOn(device)[line.id] ?? line).pickedQty);
}

const STEPS = {
  enter(world, { place, quantity }) {
    world.entered[place] = quantity;
    enter(world, place, quantity);
  },
  switchNetwork: ({ site }) => void (site.down = !site.down),
  slowDown: ({ site }, { wait }) => void (site.delay = wait),
  loseReply: ({ site }) => void site.loseNextReply('saveLine'),
  async restart(world) {
    world.device.stop();
    // A request that had already left arrives while the app is closed.
    await pass(2000);
    world.device = deviceOn(world.site, world.device.storage);
    await world.device.start();
  },
};

const step = fc.record({
  name: fc.constantFrom('enter', 'enter', ...Object.keys(STEPS)),
  place: fc.nat(1),
  quantity: fc.option(fc.nat(5)),
  wait: fc.constantFrom(0, 300, 1100, 2000),
});

test('through any faults the device shows the last quantity entered, and the server ends with it', () =>
  fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 5, maxLength: 25 }), async (steps) => {
      const world = { ...(await pickerAtWork()), entered: [null, null] };
      for (const { name, ...details } of steps) {
        await pass(details.wait);
        expect(await shownOn(world)).toEqual(world.entered);
        await STEPS[name](world, details);
      }
      world.site.down = false;
      await pass(90_000);
      expect(world.site.quantitiesOf(world.indent)).toEqual(world.entered);
      expect(recordsOn(world.device)).toEqual({});
      world.device.stop();
    }),
    { seed: 5, numRuns: 200 },
  ));

test('a slow read of the indent does not undo a line that was saved meanwhile', async () => {
  const site = stockedSite();
  const late = (reply) => new Promise((resolve) => setTimeout(() => resolve(reply), 5000));
  const connect = (session) => {
    const calls = site.connect(session);
    return { ...calls, getIndent: (id) => calls.getIndent(id).then(late) };
  };
  const world = await pickerAtWork(site, { connect });
  const reading = world.device.workspace().indents.read(world.indent.id);
  enter(world, 0, 4);
  await pass(5000);
  expect((await reading).lines[0].pickedQty).toBe(4);
});

test("unsent lines wait for their picker's next sign-in, and are never sent by the next user", async () => {
  const world = await pickerAtWork();
  const { site, device, indent } = world;
  enter(world, 0, 4);
  await device.signOut();
  await signInOn(device, 'colleague');
  await pass(60_000);
  expect(recordsOn(device)).toEqual({});
  expect(site.calls).not.toContain('saveLine');

  await signInOn(device, 'picker');
  await pass(100);
  expect(site.quantitiesOf(indent)).toEqual([4, null]);
});
