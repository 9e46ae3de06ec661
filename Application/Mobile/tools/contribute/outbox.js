import {t} from 'i18next';
import {create} from 'zustand';
import {onReconnect} from '../networkStore';
import {notify} from '../notify';
import {useSession} from '../sessionStore';
import {createTurns} from '../turns';
import {drafts, loadDrafts, ownDrafts, removeDraft} from './drafts';
import {keepOwnSpot, useOwnSpots} from './ownSpots';
import {sendDraft} from './sendDraft';

const FIRST_RETRY_MS = 5000;
const LONGEST_RETRY_MS = 5 * 60_000;

const IDLE = {sendingId: null, fraction: 0};

/** The draft that is being sent now. */
export const useOutbox = create(() => IDLE);

const inTurn = createTurns();
let retryTimer;

/** Whether the same draft would only be refused again. */
const isRefusal = ({code, status}) =>
  code === 'photoMissing' ||
  (code !== 'unavailable' && [400, 403, 404, 409, 413, 422].includes(status));

async function giveBack(id, {code, photoId}) {
  await drafts.update(id, ({photos}) => ({
    queued: false,
    problem: code,
    photos: photos.filter(photo => photo.id !== photoId),
  }));
  notify(t('contribute.cameBack'), 'warning');
}

async function send(services, draft) {
  useOutbox.setState({sendingId: draft.id, fraction: 0});
  try {
    const spot = await sendDraft(services, draft, fraction => useOutbox.setState({fraction}));
    keepOwnSpot(draft.userId, spot);
    await removeDraft(services, draft.id);
    notify(t('contribute.sent'));
  } catch (error) {
    if (!isRefusal(error)) throw error;
    await giveBack(draft.id, error);
  } finally {
    useOutbox.setState(IDLE);
  }
}

async function sendQueued(services, retryMs) {
  clearTimeout(retryTimer);
  let failed = false;
  for (const {id} of ownDrafts()) {
    // Read afresh: the user may have taken it back while another was being sent.
    if (drafts.get(id)?.queued) await send(services, drafts.get(id)).catch(() => (failed = true));
  }
  if (!failed) return;
  retryTimer = setTimeout(
    () => flushOutbox(services, Math.min(2 * retryMs, LONGEST_RETRY_MS)),
    retryMs,
  );
}

/** Sends the signed-in user's queued drafts, and tries again later if it cannot. Never rejects. */
export function flushOutbox(services, retryMs = FIRST_RETRY_MS) {
  return inTurn(() => sendQueued(services, retryMs));
}

/** Records the user's choice to submit, which outlasts a restart, and starts sending. */
export async function queueDraft(services, id, {confirmOrdinary}) {
  await drafts.update(id, {queued: true, confirmOrdinary, submitTried: false, problem: null});
  flushOutbox(services);
}

/** Sends queued drafts whenever that may have become possible. Returns the way to stop. */
export function startOutbox(services) {
  const flush = () => flushOutbox(services);
  loadDrafts(services).then(flush, flush);
  const stops = [
    onReconnect(flush),
    services.lifecycle.watch(active => active && flush()),
    useSession.subscribe((now, before) => {
      if (now.user?.id === before.user?.id) return;
      useOwnSpots.setState({spots: null});
      flush();
    }),
    () => clearTimeout(retryTimer),
  ];
  return () => stops.forEach(stop => stop());
}
