import {EngineError} from '../errors.js';
import {selfCheck} from '../media/selfCheck.js';
import {configurePool, releasePool, warmModels} from '../models/pool.js';
import {configureAssets} from './assets.js';
import {onMessage, send} from './bridge.js';
import {createJobContext} from './jobContext.js';

const jobModules = import.meta.glob('../jobs/*.js', {import: 'default'});
const running = new Map();
const loadId = Math.random().toString(36);
let poolSize = null;

/** Export, and the search for what it masks, wait for the self-check. Other jobs need not. */
async function prepareFor(name, {find = []}) {
  const isSearch =
    ['warm', 'scanPhoto', 'scanVideo'].includes(name) &&
    (find.includes('plates') || find.includes('faces'));
  if (isSearch) await Promise.all([selfCheck(), warmModels(find)]);
  else if (name === 'exportMasked') await selfCheck();
}

/** Frees the workers' memory, unless another job may be using them. */
const releaseModels = () => running.size === 1 && releasePool();

async function runJob({id, name, params = {}, workers, readsFiles}) {
  const controller = new AbortController();
  running.set(id, controller);
  try {
    if (workers !== poolSize) configurePool({workers});
    poolSize = workers;
    configureAssets({readsFiles});
    const load = jobModules[`../jobs/${name}.js`];
    if (!load) throw new Error(`There is no job named ${name}.`);
    const job = {...createJobContext(id, controller.signal), releaseModels};
    await prepareFor(name, params);
    const result = await (await load())(params, job);
    send({type: 'done', id, result, timings: job.timings()});
  } catch (error) {
    const known = error instanceof EngineError;
    if (!known && !controller.signal.aborted) console.error(error?.stack ?? error);
    const {code, detail} = known ? error : {code: 'failed', detail: {reason: String(error)}};
    send({type: 'failed', id, code, detail});
  } finally {
    running.delete(id);
  }
}

onMessage('hello', () => send({type: 'ready', loadId}));
onMessage('ping', () => send({type: 'pong'}));
onMessage('run', runJob);
onMessage('cancel', ({id}) => running.get(id)?.abort(new EngineError('cancelled')));
