import AsyncStorage from '@react-native-async-storage/async-storage';
import {create} from 'zustand';
import {createTurns} from './turns';
import {versionedJson} from './versionedJson';

const format = versionedJson(1);

/**
 * Local records of one kind, each under its own key (`kind:id`), so that one damaged record costs
 * only itself. A record that fails `isValid` stays in storage untouched, listed in `unreadable`.
 * `use` is a zustand hook over {byId, unreadable}.
 */
export function createRecordTable(kind, isValid) {
  const use = create(() => ({byId: {}, unreadable: []}));
  const prefix = `${kind}:`;
  // Loads and writes take turns, so that none can undo another.
  const inTurn = createTurns();

  async function write(record) {
    await AsyncStorage.setItem(prefix + record.id, format.stringify(record));
    use.setState(({byId}) => ({byId: {...byId, [record.id]: record}}));
    return record;
  }

  const get = id => use.getState().byId[id];

  return {
    use,
    get,
    all: () => Object.values(use.getState().byId),

    load: () =>
      inTurn(async () => {
        const keys = (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(prefix));
        const byId = {};
        const unreadable = [];
        for (const [key, text] of await AsyncStorage.multiGet(keys)) {
          const id = key.slice(prefix.length);
          const record = format.parse(text);
          if (record?.id === id && isValid(record)) byId[id] = record;
          else unreadable.push(id);
        }
        use.setState({byId, unreadable});
      }),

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
