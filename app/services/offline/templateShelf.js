import { sameContent } from '../../../rules/templates';
import { selectVersionOf, selectWork, versionKept, versionKey, workChanged } from '../../redux/workSlice';
import { allPages } from '../api/http';
import { entriesUnder, unpack } from './storedFormat';

/** The active templates, and each version that a draft on this device uses. They outlive sign-out. */
export function createTemplateShelf({ store, storage, writer, keys, api, onRewritten }) {
  const versionOf = (run) => selectVersionOf(store.getState(), run);

  function keep({ id, version, name, questions }) {
    const named = { templateId: id, templateVersion: version };
    const key = versionKey(named);
    const content = { id, version, name, questions };
    const held = versionOf(named);
    if (held && sameContent(held, content)) return key;
    // A server restored from a backup can give out a version number a second time.
    if (held) onRewritten(key);
    writer.write(keys.versions + key, content);
    store.dispatch(versionKept({ key, version: content }));
    return key;
  }

  async function keysInUse() {
    const records = (await entriesUnder(storage, keys.everyonesWork)).map(([, text]) => unpack(text));
    return records.every(Boolean) ? records.map(versionKey) : null;
  }

  return {
    versionOf,

    async load() {
      const activeKeys = unpack(await storage.getItem(keys.activeTemplates)) ?? null;
      const stored = await entriesUnder(storage, keys.versions);
      const inUse = await keysInUse();
      const versions = {};
      for (const [key, text] of stored) {
        if (!inUse || inUse.includes(key) || activeKeys?.includes(key)) versions[key] = unpack(text);
        else writer.write(keys.versions + key, null);
      }
      store.dispatch(workChanged({ versions, activeKeys }));
    },

    async refresh() {
      const activeKeys = (await allPages(api.listTemplates)).map(keep);
      if (activeKeys.join() === selectWork(store.getState()).activeKeys?.join()) return;
      writer.write(keys.activeTemplates, activeKeys);
      store.dispatch(workChanged({ activeKeys }));
    },

    async fetchVersionOf(run) {
      if (!versionOf(run)) keep(await api.getTemplateVersion(run.templateId, run.templateVersion));
    },
  };
}
