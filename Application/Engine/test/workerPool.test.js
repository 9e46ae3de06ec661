import {expose} from 'comlink';
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createWorkerPool} from '../models/workerPool.js';

const task = (name, models = ['a']) => ({name, models, image: {data: new Uint8Array(4)}});

/** A pool whose workers echo a task's name, never answer 'hang' and throw on 'throw'. */
function echoPool(context, size) {
  const workers = [];
  function spawn() {
    const {port1: worker, port2: inside} = new MessageChannel();
    Object.assign(worker, {models: [], terminate: () => worker.close()});
    function run(name) {
      if (name === 'throw') throw new Error('out of memory');
      return name === 'hang' ? new Promise(() => {}) : name;
    }
    expose({startRuntime() {}, loadModel: model => worker.models.push(model), run}, inside);
    workers.push(worker);
    return worker;
  }
  const assets = [];
  async function loadAsset(name) {
    if (name === 'missing') throw new Error('no such file');
    assets.push(name);
    return new Uint8Array(1);
  }
  const pool = createWorkerPool({spawn, size, loadAsset});
  context.after(pool.release);
  return {pool, workers, assets};
}

test('workers and models are started only as tasks need them', async context => {
  const {pool, workers} = echoPool(context, 2);
  await pool.run(task('one'));
  await pool.run(task('two', ['a', 'b']));
  assert.deepEqual(
    workers.map(({models}) => models),
    [['a', 'b']],
  );

  const names = [...'abcdefghij'];
  assert.deepEqual(await Promise.all(names.map(name => pool.run(task(name)))), names);
  assert.equal(workers.length, 2);
});

test('warming loads the models into every worker, and reads each file once', async context => {
  const {pool, workers, assets} = echoPool(context, 3);
  await pool.warm(['a', 'b']);
  assert.deepEqual(
    workers.map(({models}) => models),
    Array(3).fill(['a', 'b']),
  );
  assert.deepEqual(assets, ['ort-wasm', 'a', 'b']);
});

test('a missing model fails its own task only', async context => {
  const {pool} = echoPool(context, 2);
  const [lost, kept] = [task('lost', ['missing']), task('kept')].map(pool.run);
  await assert.rejects(lost, {detail: {reason: 'no such file'}});
  assert.equal(await kept, 'kept');
});

test('a task that can wait lets later ones go first', async context => {
  const {pool} = echoPool(context, 1);
  const done = [];
  const run = async name => done.push(await pool.run({...task(name), canWait: name === 'c'}));
  await Promise.all([...'abcde'].map(run));
  assert.equal(done.join(''), 'abdec');
});

test('a crashed worker fails its own tasks, and a new one takes the rest', async context => {
  const {pool, workers} = echoPool(context, 1);
  const results = Promise.allSettled(['hang', 'hang', 'later'].map(name => pool.run(task(name))));
  workers[0].dispatchEvent(new Event('error'));
  const outcomes = (await results).map(({value, reason}) => value ?? reason.code);
  assert.deepEqual(outcomes, ['failed', 'failed', 'later']);
});

test('a worker whose task throws is replaced', async context => {
  const {pool, workers} = echoPool(context, 1);
  await assert.rejects(pool.run(task('throw')), {
    code: 'failed',
    detail: {reason: 'out of memory'},
  });
  assert.equal(await pool.run(task('next')), 'next');
  assert.equal(workers.length, 2);
});

test('releasing cancels running and waiting tasks, and the pool starts again', async context => {
  const {pool} = echoPool(context, 1);
  const results = Promise.allSettled([1, 2, 3].map(() => pool.run(task('hang'))));
  pool.release();
  assert.deepEqual(
    (await results).map(({reason}) => reason.code),
    Array(3).fill('cancelled'),
  );
  assert.equal(await pool.run(task('again')), 'again');
});
