// The page's one pool of model workers.
import {loadAsset} from '../page/assets.js';
import ModelWorker from './worker.js?worker&inline';
import {createWorkerPool} from './workerPool.js';

const MODELS_FOR = {
  plates: ['objects', 'textFinder', 'textReader'],
  faces: ['objects', 'faceBoxes', 'blazeFace'],
  vehicles: ['objects'],
  persons: ['objects'],
  trafficLights: ['objects'],
};

// WebKit does not report memory, so iPhones keep to two workers.
const isRoomy = navigator.deviceMemory >= 8 && navigator.hardwareConcurrency >= 4;
const DEFAULT_WORKERS = isRoomy ? 4 : 2;

const pool = createWorkerPool({spawn: () => new ModelWorker(), loadAsset, size: DEFAULT_WORKERS});

export const configurePool = ({workers} = {}) => pool.resize(workers ?? DEFAULT_WORKERS);

export const poolSize = pool.size;

/** Starts the workers and loads the models for `find`, a list such as ['plates', 'faces']. */
export const warmModels = find => pool.warm([...new Set(find.flatMap(kind => MODELS_FOR[kind]))]);

/**
 * Runs a task of detection/worker/tasks.js. The image's pixels move to the worker. One that
 * `canWait` lets all others go first.
 */
export function runTask(name, image, {canWait, ...options}) {
  const models = name === 'textReader' ? ['textFinder', name] : [name];
  return pool.run({name, image, options, models, canWait});
}

/** Frees the workers' memory and rejects their tasks. The next task starts them again. */
export const releasePool = pool.release;
