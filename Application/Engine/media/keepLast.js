const KEEP_MS = 60000;

/**
 * A cache of one decoded picture, for the editor, which asks for the same one again and again.
 * `use(key, make, work)` runs `work` on it. Uses take turns, which also stops a list of thumbnails
 * from opening more decoders than a phone has.
 */
export function keepLast(dispose) {
  let kept = null;
  let timer;
  let turn = Promise.resolve();

  function drop() {
    if (kept) dispose(kept.value);
    kept = null;
  }

  async function takeTurn(key, make, work) {
    clearTimeout(timer);
    try {
      if (kept?.key !== key) {
        drop();
        kept = {key, value: await make()};
      }
      return await work(kept.value);
    } finally {
      timer = setTimeout(drop, KEEP_MS);
    }
  }

  return function use(key, make, work) {
    const start = () => takeTurn(key, make, work);
    turn = turn.then(start, start);
    return turn;
  };
}
