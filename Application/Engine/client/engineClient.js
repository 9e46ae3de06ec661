import {EngineError} from '../errors.js';
import {createJobFiles} from './jobFiles.js';
import {decodeMessage, encodeMessage} from './messages.js';

const PING_MS = 5000;
// The watchdog counts pings, not time: timers stop while the app is suspended, so a phone that has
// just resumed still has its whole allowance.
const MAX_UNANSWERED_PINGS = 18;
// Long enough to keep the models warm while the user picks a file or reviews boxes.
const IDLE_MS = 120000;

function asEngineError(error) {
  if (error instanceof EngineError) return error;
  if (error?.code === 'diskFull') return new EngineError('diskFull');
  return new EngineError('failed', {reason: error?.message ?? String(error)});
}

/**
 * The app's side of the engine. The host mounts the page while `getPageKey()` is not null, under
 * that key, and relays through `connect`, `receive` and `pageKilled`.
 */
export function createEngineClient({files, workers, idleMs = IDLE_MS}) {
  // A host that lets the page read files itself gives their addresses through `files.directUrl`.
  const readsFiles = Boolean(files.directUrl?.('any'));
  const jobs = new Map();
  const listeners = new Set();
  let page = null;
  let lastPageKey = 0;
  let lastJobId = 0;
  let watchdog = null;
  let idleTimer = null;

  const send = message => page?.post?.(encodeMessage(message));
  const jobsWhere = test => [...jobs.values()].filter(test);

  function setMounted(mounted) {
    page = mounted ? {key: ++lastPageKey, post: null, loadId: null, unansweredPings: 0} : null;
    listeners.forEach(listener => listener());
  }

  function ping() {
    watchdog = setTimeout(ping, PING_MS);
    if (++page.unansweredPings > MAX_UNANSWERED_PINGS) pageKilled();
    else if (page.loadId) send({type: 'ping'});
  }

  function setTimers() {
    clearTimeout(idleTimer);
    if (jobs.size > 0) {
      watchdog ??= setTimeout(ping, PING_MS);
      return;
    }
    clearTimeout(watchdog);
    watchdog = null;
    if (page && idleMs < Infinity) idleTimer = setTimeout(() => setMounted(false), idleMs);
  }

  function schedule() {
    if (!page && jobs.size > 0) setMounted(true);
    setTimers();
    if (!page?.post || !page.loadId) return;
    const hasForeground = jobsWhere(job => !job.background).length > 0;
    for (const job of jobsWhere(each => !each.started && !(each.background && hasForeground))) {
      job.started = true;
      send({type: 'run', id: job.id, name: job.name, params: job.params, workers, readsFiles});
    }
  }

  function forget(job) {
    jobs.delete(job.id);
    job.signal?.removeEventListener('abort', job.cancel);
  }

  function fail(failed, error) {
    for (const job of failed) {
      forget(job);
      job.files.discard().then(() => job.reject(error));
    }
    schedule();
  }

  function cancel(cancelled) {
    cancelled.filter(job => job.started).forEach(job => send({type: 'cancel', id: job.id}));
    fail(cancelled, new EngineError('cancelled'));
  }

  async function finish(job, {result, timings}) {
    forget(job);
    schedule();
    try {
      await job.files.commit();
    } catch (error) {
      return fail([job], asEngineError(error));
    }
    job.resolve(result);
    job.onTimings?.(timings);
  }

  async function serveFile(job, request) {
    const asker = page;
    let reply;
    try {
      if (!job) throw new EngineError('cancelled');
      reply = await job.files.serve(request);
    } catch (error) {
      const {code, detail} = asEngineError(error);
      reply = {error: {code, detail}};
    }
    if (page === asker) send({type: 'fileReply', call: request.call, ...reply});
  }

  function receive(text) {
    if (!page) return;
    page.unansweredPings = 0;
    const message = decodeMessage(text);
    const job = jobs.get(message.id);
    if (message.type === 'ready') {
      // A page that was reloaded behind our back has lost its jobs.
      const lost = page.loadId === message.loadId ? [] : jobsWhere(each => each.started);
      page.loadId = message.loadId;
      fail(lost, new EngineError('pageKilled'));
    } else if (message.type === 'file') serveFile(job, message);
    else if (!job) return;
    else if (message.type === 'progress') job.onProgress?.(message.fraction);
    else if (message.type === 'done') finish(job, message);
    else if (message.type === 'failed') fail([job], new EngineError(message.code, message.detail));
  }

  function pageKilled() {
    if (!page) return;
    // Jobs that wait for a page that never loaded fail too, or it would restart for ever.
    const lost = jobsWhere(job => job.started || !page.loadId);
    lost.forEach(forget);
    setMounted(lost.length > 0);
    fail(lost, new EngineError('pageKilled'));
  }

  function run(name, params, {signal, onProgress, onTimings, background = false} = {}) {
    return new Promise((resolve, reject) => {
      if (signal?.aborted) throw new EngineError('cancelled');
      const id = ++lastJobId;
      const job = {id, name, params, signal, onProgress, onTimings, background, resolve, reject};
      job.files = createJobFiles(files, job);
      job.cancel = () => cancel([job]);
      signal?.addEventListener('abort', job.cancel);
      jobs.set(id, job);
      cancel(background ? [] : jobsWhere(each => each.background && each.started));
    });
  }

  return {
    run,
    receive,
    pageKilled,
    getPageKey: () => page?.key ?? null,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    connect(post) {
      if (!page) return;
      page.post = post;
      schedule();
    },
    /** Cancels every job and unmounts the page. A later job starts a new one. */
    release() {
      const all = [...jobs.values()];
      all.forEach(forget);
      setMounted(false);
      fail(all, new EngineError('cancelled'));
    },
  };
}
