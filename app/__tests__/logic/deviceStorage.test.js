import { selectActiveTemplates, selectDrafts, selectVersionOf } from '../../redux/workSlice';
import { CallFailure } from '../../services/api/failure';
import { createBoundedCache } from '../../services/offline/boundedCache';
import { deviceOn, signInOn } from '../../test-utils/handheld';
import { createMemoryStorage } from '../../test-utils/memoryStorage';
import { sampleSite } from '../../test-utils/samples';

const pass = (milliseconds = 10) => jest.advanceTimersByTimeAsync(milliseconds);
const keysUnder = ({ storage }, prefix) =>
  [...storage.entries.keys()].filter((key) => key.startsWith(prefix));
let site;
let device;

async function draftWithRemarks(text) {
  const { drafts } = device.workspace();
  const id = drafts.start(site.template);
  await drafts.answer(id, site.template.questions[3], text);
  return id;
}

beforeEach(async () => {
  jest.useFakeTimers();
  site = sampleSite();
  device = deviceOn(site);
  await signInOn(device, 'picker');
  await pass();
});
afterEach(() => device.stop());

test('a thousand edits make one request', async () => {
  const id = await draftWithRemarks('');
  site.calls.length = 0;
  for (let edit = 1; edit <= 1000; edit += 1)
    device.workspace().drafts.answer(id, site.template.questions[3], `${edit}`);
  await pass(5000);
  expect(site.calls).toEqual(['createRun']);
  expect(site.picker.getRun(id).answers).toEqual({ remarks: '1000' });
});

test('sign-out removes the read cache, and keeps drafts and templates', async () => {
  await draftWithRemarks('Kept');
  expect(keysUnder(device, 'cache/')).not.toEqual([]);
  await device.signOut();
  expect(keysUnder(device, 'cache/')).toEqual([]);
  expect([keysUnder(device, 'work/').length, keysUnder(device, 'versions/').length]).toEqual([1, 1]);
});

test("a late reply for one user never lands in the next one's state", async () => {
  site.delay = 5000;
  await draftWithRemarks('Mine');
  await pass(1000);
  site.delay = 0;
  await signInOn(device, 'colleague');
  await pass(10_000);
  expect(site.picker.listRuns().items).toHaveLength(1);
  expect(selectDrafts(device.store.getState())).toEqual([]);
  expect(keysUnder(device, 'work/').filter((key) => key.includes(site.colleague.id))).toEqual([]);
});

test("a retired version stays on the device while anyone's draft uses it", async () => {
  await draftWithRemarks('Old version');
  site.admin.updateTemplate(site.template.id, { active: false });
  for (const username of ['colleague', 'supervisor', 'picker']) {
    await signInOn(device, username);
    site.down = username === 'picker';
    await pass();
  }
  const state = device.store.getState();
  expect(selectActiveTemplates(state)).toEqual([]);
  expect(selectVersionOf(state, selectDrafts(state)[0]).questions).toHaveLength(4);
  expect(site.calls).not.toContain('getTemplateVersion');
});

test('a server that answers 5xx for an hour is asked at most 30 seconds apart, and gets the work in the end', async () => {
  let diskFull = true;
  const tries = [];
  const connect = (session) => ({
    ...site.connect(session),
    async createRun(run) {
      tries.push(Date.now());
      if (diskFull) throw new CallFailure(503, { code: 'unavailable', message: 'Try again shortly' });
      return site.connect(session).createRun(run);
    },
  });
  device.stop();
  device = deviceOn({ connect }, device.storage);
  await device.start();
  const id = await draftWithRemarks('Waiting');
  await pass(3_600_000);
  diskFull = false;
  await pass(30_000);

  expect(site.picker.getRun(id).answers).toEqual({ remarks: 'Waiting' });
  expect(Math.max(...tries.slice(1).map((time, index) => time - tries[index]))).toBeLessThanOrEqual(30_000);
  expect(tries.length).toBeLessThan(500);
});

test('the read cache drops its oldest entries to stay within a million characters', async () => {
  const storage = createMemoryStorage();
  const cache = createBoundedCache(storage, 'cache/');
  for (let entry = 0; entry < 30; entry += 1) await cache.setItem(`read-${entry}`, 'x'.repeat(100_000));
  expect(storage.used()).toBeLessThanOrEqual(1_000_000);
  expect(await cache.getItem('read-0')).toBeNull();
  expect(await cache.getItem('read-29')).toHaveLength(100_000);
});
