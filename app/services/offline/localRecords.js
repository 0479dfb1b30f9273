import { recordChanged, selectRecord, selectRecords, selectWork, workChanged } from '../../redux/workSlice';
import { entriesUnder, unpack } from './storedFormat';

/** One user's drafts and unsent lines: in the store for the screens, and on the device, a key each. */
export function createLocalRecords({ store, storage, writer, keys, isOpen }) {
  const get = (id) => (isOpen() ? selectRecord(store.getState(), id) : undefined);

  async function put(id, record) {
    if (!isOpen() || record === get(id)) return;
    const written = writer.write(keys.work + id, record);
    store.dispatch(recordChanged({ id, record }));
    await written;
  }

  return {
    get,
    put,
    all: () => (isOpen() ? Object.values(selectRecords(store.getState())) : []),
    /** `change` gives the new record, or null to remove it. Resolves once the device has been written. */
    update: async (id, change) => get(id) && put(id, change(get(id))),
    isStored: (id) => writer.isWritten(keys.work + id),
    isUnreadable: (id) => selectWork(store.getState()).unreadableIds.includes(id),

    /** Rejects if storage cannot be read. An entry that cannot be understood is left alone, and reported. */
    async load() {
      const entries = (await entriesUnder(storage, keys.work)).map(([id, text]) => [id, unpack(text)]);
      const records = Object.fromEntries(entries.filter(([, record]) => record));
      const unreadableIds = entries.filter(([, record]) => !record).map(([id]) => id);
      store.dispatch(workChanged({ records, unreadableIds }));
    },
  };
}
