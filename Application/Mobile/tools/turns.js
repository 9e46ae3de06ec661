/** Gives `inTurn(work)`, which starts `work` once all that was given to it before has ended. */
export function createTurns() {
  let last = Promise.resolve();
  return work => {
    const done = last.then(work);
    last = done.catch(() => {});
    return done;
  };
}
