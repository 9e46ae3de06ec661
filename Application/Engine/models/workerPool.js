import {transfer, wrap} from 'comlink';
import {EngineError} from '../errors.js';

// A second task waits inside each worker, so that a busy main thread leaves no worker idle.
const TASKS_PER_WORKER = 2;

/** Loads one asset at a time, which bounds memory, and once for all the workers that wait for it. */
function shareLoads(loadAsset) {
  const loads = new Map();
  return name => {
    if (!loads.has(name)) {
      const load = Promise.allSettled(loads.values())
        .then(() => loadAsset(name))
        .finally(() => loads.delete(name));
      loads.set(name, load);
    }
    return loads.get(name);
  };
}

/** One worker, with the models that it has been asked for so far. */
function startMember({spawn, loadAsset}) {
  const worker = spawn();
  const remote = wrap(worker);
  const pending = new Set();
  const loaded = new Set();
  let ready = loadAsset('ort-wasm').then(bytes => remote.startRuntime(bytes));

  const member = {
    stopped: false,
    pending,
    stop(error) {
      member.stopped = true;
      worker.terminate();
      pending.forEach(reject => reject(error));
    },
    /** Without a task's name, it only loads the models. */
    run({models, name, image, options}) {
      for (const model of models.filter(one => !loaded.has(one))) {
        loaded.add(model);
        ready = Promise.all([loadAsset(model), ready]).then(([bytes]) =>
          remote.loadModel(model, bytes),
        );
      }
      return new Promise((resolve, reject) => {
        pending.add(reject);
        ready
          .then(() => name && remote.run(name, transfer(image, [image.data.buffer]), options))
          .then(result => {
            pending.delete(reject);
            resolve(result);
          }, fail);
      });
    },
  };
  // After any failure the wasm heap may be corrupt, so the worker is replaced.
  const fail = ({message}) =>
    member.stop(new EngineError('failed', {reason: message ?? 'A detection worker stopped'}));
  worker.addEventListener('error', fail);
  return member;
}

/** Workers start when there is work for them. `spawn()` makes one; `loadAsset(name)` gives bytes. */
export function createWorkerPool({spawn, loadAsset, size: initialSize}) {
  let size = initialSize;
  let members = [];
  const queue = [];
  const loadShared = shareLoads(loadAsset);

  function addMember() {
    members.push(startMember({spawn, loadAsset: loadShared}));
    return members.at(-1);
  }

  function freeMember() {
    const idle = members.find(({pending}) => pending.size === 0);
    if (idle || members.length < size) return idle ?? addMember();
    return members.find(({pending}) => pending.size < TASKS_PER_WORKER);
  }

  function dispatch() {
    members = members.filter(member => !member.stopped);
    while (queue.length) {
      const member = freeMember();
      if (!member) return;
      const pressing = queue.findIndex(({task}) => !task.canWait);
      const [{task, resolve, reject}] = queue.splice(Math.max(0, pressing), 1);
      member.run(task).then(resolve, reject).finally(dispatch);
    }
  }

  return {
    size: () => size,
    resize(count) {
      size = count;
    },
    run: task =>
      new Promise((resolve, reject) => {
        queue.push({task, resolve, reject});
        dispatch();
      }),
    async warm(models) {
      dispatch();
      while (members.length < size) addMember();
      await Promise.all(members.map(member => member.run({models}).finally(dispatch)));
    },
    release() {
      const cancelled = new EngineError('cancelled');
      queue.splice(0).forEach(({reject}) => reject(cancelled));
      members.splice(0).forEach(member => member.stop(cancelled));
    },
  };
}
