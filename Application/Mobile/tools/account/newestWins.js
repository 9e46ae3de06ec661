/**
 * Gives a function that awaits an answer and hands it to `apply`, unless an answer that was asked
 * for later has come in first.
 */
export function newestWins(apply) {
  let asked = 0;
  let applied = 0;
  return async pending => {
    const turn = ++asked;
    const answer = await pending;
    if (turn < applied) return;
    applied = turn;
    apply(answer);
  };
}
