import AsyncStorage from '@react-native-async-storage/async-storage';
import {create} from 'zustand';

const FORMAT_VERSION = 1;

/**
 * Local records of one kind, each under its own key (`kind:id`), so that one damaged record costs
 * only itself. A record that fails `isValid` stays in storage untouched, listed in `unreadable`.
 * `use` is a zustand hook over {byId, unreadable}.
 */
export function createRecordTable(kind, isValid) {
  const use = create(() => ({byId: {}, unreadable: []}));
  const prefix = `${kind}:`;
  let lastWrite = Promise.resolve();

  // Writes take turns, so that two updates of one record cannot undo each other.
  function inTurn(work) {
    const done = lastWrite.then(work);
    lastWrite = done.catch(() => {});
    return done;
  }

  function parse(text) {
    try {
      const {formatVersion, ...record} = JSON.parse(text);
      return formatVersion === FORMAT_VERSION && isValid(record) ? record : null;
    } catch {
      return null;
    }
  }

  async function write(record) {
    await AsyncStorage.setItem(
      prefix + record.id,
      JSON.stringify({formatVersion: FORMAT_VERSION, ...record}),
    );
    use.setState(({byId}) => ({byId: {...byId, [record.id]: record}}));
    return record;
  }

  const get = id => use.getState().byId[id];

  return {
    use,
    get,
    all: () => Object.values(use.getState().byId),

    async load() {
      const keys = (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(prefix));
      const byId = {};
      const unreadable = [];
      for (const [key, text] of await AsyncStorage.multiGet(keys)) {
        const id = key.slice(prefix.length);
        const record = parse(text);
        if (record?.id === id) byId[id] = record;
        else unreadable.push(id);
      }
      use.setState({byId, unreadable});
    },

    put: record => inTurn(() => write(record)),

    /** Merges `changes`, or what they give for the record, into it. A removed record stays removed. */
    update: (id, changes) =>
      inTurn(() => {
        const record = get(id);
        return (
          record &&
          write({...record, ...(typeof changes === 'function' ? changes(record) : changes)})
        );
      }),

    remove: ids =>
      inTurn(async () => {
        if (ids.length === 0) return;
        await AsyncStorage.multiRemove(ids.map(id => prefix + id));
        const byId = {...use.getState().byId};
        ids.forEach(id => delete byId[id]);
        use.setState({byId});
      }),
  };
}
