import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { clashChoices, hasClashes } from '../../../rules/draft';
import { nextDraftRequest } from '../../../rules/draftSync';
import { selectDrafts, selectRecords } from '../../redux/workSlice';
import { createDevice } from '../../services/device';
import { ignoreCallFailure } from '../../services/offline/syncLoop';
import { signInOn } from '../handheld';
import { createMemoryStorage } from '../memoryStorage';
import { SERVER_URL, sampleSite } from '../samples';
import { createNetwork } from './network';
import { createWitness } from './witness';

const QUESTIONS = ['a', 'b', 'c'].map((id) => ({ id, text: id, type: 'number' }));
const USERS = ['picker', 'colleague'];
const nothing = () => {};
const noReadCache = () => ({ put: nothing, refresh: nothing, evict: nothing, close: nothing });

/** Lets every promise that can settle do so. Time and the network stand still. */
const settle = () => new Promise(setImmediate);

/** Plays a schedule on the real device code, then stops the faults and checks that everything converges. */
export async function playSchedule(deviceCount, schedule) {
  const site = sampleSite(QUESTIONS);
  const witness = createWitness(site);
  const network = createNetwork(site, witness);
  let serial = 0;
  let backup = site.backup();
  let restored = false;

  async function boot(handheld) {
    handheld.device?.stop();
    handheld.device = createDevice({
      storage: handheld.storage,
      connect: network.connectFor(handheld),
      newId: () => `draft-${(serial += 1)}`,
      defaultServerUrl: SERVER_URL,
      createReads: noReadCache,
    });
    await handheld.device.start();
  }

  const stateOf = (handheld) => handheld.device.store.getState();
  const recordsOf = (handheld) => Object.values(selectRecords(stateOf(handheld)));
  const actions = (handheld) => handheld.device.workspace().drafts;

  async function signIn(handheld, username) {
    if (handheld.device.workspace()) await handheld.device.signOut();
    await signInOn(handheld.device, username);
  }

  function start(handheld) {
    witness.started(actions(handheld).start(site.template), stateOf(handheld).session.profile.id);
  }

  function choose(handheld, draft, pick) {
    const [questionId] = Object.keys(draft.clashes);
    const choices = clashChoices(draft, questionId);
    const value = choices[pick % choices.length];
    witness.edited(handheld, draft, questionId, value ?? undefined, { typed: false });
    actions(handheld).choose(draft.id, questionId, value);
  }

  function startAgain(handheld, draft) {
    const id = actions(handheld).startAgain(draft.id);
    witness.started(id, stateOf(handheld).session.profile.id, draft.answers);
    witness.movedTo(id, draft);
  }

  function answer(handheld, draft, pick, value) {
    const question = QUESTIONS[pick % QUESTIONS.length];
    if (draft.clashes[question.id]) return choose(handheld, draft, pick);
    witness.edited(handheld, draft, question.id, value, { typed: true });
    actions(handheld).answer(draft.id, question, String(value ?? ''));
  }

  /** A step on one of the drafts that the user can see, whichever the schedule picks. */
  const onDraft = (act) => (handheld, pick) => {
    const drafts = selectDrafts(stateOf(handheld)).sort((left, right) => (left.id < right.id ? -1 : 1));
    const draft = drafts[pick % 4 === 0 ? drafts.length - 1 : 0];
    if (!draft) return start(handheld);
    return draft.ended ? startAgain(handheld, draft) : act(handheld, draft, pick >> 2);
  };

  function review(handheld, draft) {
    if (!hasClashes(draft)) witness.reviewed(handheld, draft);
    actions(handheld).review(draft.id, draft);
  }

  function submit(handheld, draft) {
    const finish = witness.tappedSubmit(handheld, draft);
    actions(handheld).submit(draft.id, draft).catch(ignoreCallFailure).finally(finish);
  }

  async function calm() {
    for (let round = 0; !network.isQuiet(); round += 1) {
      assert.ok(round < 200, 'The devices never stop calling the server');
      network.clear();
      await settle();
    }
  }

  const steps = {
    start,
    // Alone, values repeat, so that edits are undone. Together, each is new, so that it can be traced.
    edit: onDraft((...on) => answer(...on, deviceCount === 1 ? (on[2] >> 2) % 3 : (serial += 1))),
    erase: onDraft(answer),
    save: onDraft((handheld, draft) => void actions(handheld).save(draft.id)),
    review: onDraft(review),
    submit: onDraft(submit),
    reviewAndSubmit: onDraft((handheld, draft) => [review(handheld, draft), submit(handheld, draft)]),
    discard: onDraft((handheld, draft) => [witness.discarded(draft), actions(handheld).discard(draft.id)]),
    refresh: (handheld) => void handheld.device.workspace().tryNow(),
    wait: (handheld, pick) => jest.advanceTimersByTime(pick % 2 ? 1000 : 30_000),
    restart: boot,
    switchUser: (handheld, pick) => signIn(handheld, USERS[Number(pick % 3 === 0)]),
    expireSessions: () => site.expireSessions(),
    backUp: () => (backup = site.backup()),
    restore() {
      witness.beforeRestore(backup);
      site.restore({ ...backup, tokens: site.tables().tokens });
      restored = true;
    },
    calm,
  };

  function check(handheld) {
    for (const draft of recordsOf(handheld)) {
      witness.checkOwner(draft, stateOf(handheld).session.profile.id);
      if (deviceCount === 1 && !restored) witness.checkAlone(draft);
    }
  }

  /** Signs a user in everywhere, lets time alone send their work, and gives what the devices then hold. */
  async function drain(username, mayExpire = true) {
    for (const handheld of handhelds) {
      if (stateOf(handheld).session.profile?.username !== username) await signIn(handheld, username);
    }
    await settle();
    await calm();
    jest.advanceTimersByTime(30_000);
    await settle();
    await calm();
    if (handhelds.some((handheld) => !handheld.device.workspace())) {
      assert.ok(mayExpire, 'A user cannot stay signed in');
      return drain(username, false);
    }
    handhelds.forEach(check);
    const held = handhelds.flatMap(recordsOf);
    assert.deepEqual(
      held.map(nextDraftRequest).filter(Boolean),
      [],
      'Work is still unsent, with no faults left',
    );
    return held;
  }

  async function converge(username) {
    for (let round = 0; round < 20; round += 1) {
      await drain(username);
      for (const handheld of handhelds) {
        await steps.refresh(handheld);
        await settle();
        await calm();
      }
      const onServer = site.as(username).listRuns({ status: 'draft' }).items;
      const work = (drafts) => Object.fromEntries(drafts.map(({ id, answers }) => [id, answers]));
      const stuck = handhelds.find((handheld) =>
        recordsOf(handheld).some((draft) => draft.ended || hasClashes(draft)),
      );
      if (stuck) {
        for (const draft of recordsOf(stuck)) {
          if (draft.ended) startAgain(stuck, draft);
          else if (hasClashes(draft)) choose(stuck, draft, round);
        }
      } else if (
        handhelds.every((handheld) => isDeepStrictEqual(work(recordsOf(handheld)), work(onServer)))
      ) {
        return;
      }
    }
    assert.fail('The devices and the server never came to agree');
  }

  const handhelds = Array.from({ length: deviceCount }, (_, name) => ({
    name,
    storage: createMemoryStorage(),
  }));
  try {
    for (const handheld of handhelds) await boot(handheld);
    for (const [step, where, pick] of schedule) {
      const handheld = handhelds[where % deviceCount];
      if (!handheld.device.workspace()) await signIn(handheld, USERS[0]);
      await (network[step] ? network[step](pick) : steps[step](handheld, pick));
      await settle();
      handhelds.forEach(check);
    }

    network.clear();
    witness.checkNothingVanished([...(await drain(USERS[0])), ...(await drain(USERS[1]))]);
    for (const username of USERS) await converge(username);
    witness.checkNothingVanished([]);
  } finally {
    for (const handheld of handhelds) handheld.device.stop();
    jest.clearAllTimers();
  }
}
