/** The files, remuxer and AsyncStorage of one run of the app. Every call goes through `step`. */
export function createStorage(phone, step) {
  const {disk, records} = phone;
  const stepped = calls =>
    Object.fromEntries(
      Object.entries(calls).map(([name, call]) => [
        name,
        (...args) => step(name, () => call(...args)),
      ]),
    );
  const within = folder => [...disk.keys()].filter(uri => uri.startsWith(`${folder}/`));

  function needRoom(bytes) {
    if (phone.freeBytes() < bytes) {
      throw Object.assign(new Error('The disk is full.'), {code: 'diskFull'});
    }
  }

  const files = stepped({
    freeBytes: () => phone.freeBytes(),
    size: uri => disk.get(uri)?.size ?? null,
    readText: uri => disk.get(uri).text,
    list: folder =>
      [...new Set(within(folder).map(uri => uri.slice(folder.length + 1).split('/')[0]))].map(
        name => {
          const uri = `${folder}/${name}`;
          return {name, uri, size: disk.get(uri)?.size, modifiedAt: disk.get(uri)?.modifiedAt};
        },
      ),
    writeText(uri, text) {
      needRoom(text.length);
      disk.set(uri, {text, size: text.length});
    },
    move(from, to) {
      if (!disk.has(from)) throw new Error(`There is no ${from}.`);
      disk.set(to, disk.get(from));
      disk.delete(from);
    },
    remove(uri) {
      const {take} = disk.get(uri) ?? {};
      const freeBytes = phone.freeBytes();
      [uri, ...within(uri)].forEach(gone => disk.delete(gone));
      const isLastCopy = take && !within('recordings').some(other => disk.get(other).take === take);
      if (isLastCopy && !uri.startsWith('temp/')) take.removed = {at: phone.now, freeBytes};
    },
  });

  return {
    files: {...files, tempUri: name => `temp/${name}`},
    remuxer: stepped({
      measure(uri) {
        const take = disk.get(uri)?.take;
        return take?.playable ? (take.toMs - take.fromMs) / 1000 : 0;
      },
      copyToMp4(uri, {outputUri}) {
        needRoom(disk.get(uri).size);
        disk.set(outputUri, {...disk.get(uri)});
      },
    }),
    asyncStorage: stepped({
      getAllKeys: () => [...records.keys()],
      multiGet: keys => keys.map(key => [key, records.get(key)]),
      multiRemove: keys => keys.forEach(key => records.delete(key)),
      setItem(key, text) {
        needRoom(text.length);
        records.set(key, text);
      },
    }),
  };
}
