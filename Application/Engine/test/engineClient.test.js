import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setImmediate as settle} from 'node:timers/promises';
import {createEngineClient} from '../client/engineClient.js';
import {decodeMessage, encodeMessage} from '../client/messages.js';

/** A client with files in memory, and the page's end of its bridge. */
function setUp(t) {
  t.mock.timers.enable({apis: ['setTimeout', 'setInterval']});
  const disk = new Map([['in.mp4', 'original']]);
  const files = {
    size: async uri => disk.get(uri)?.length ?? null,
    readRange: async (uri, start, end) => disk.get(uri).slice(start, end),
    async writeRange(uri, position, data) {
      await settle();
      disk.set(uri, (disk.get(uri) ?? '').slice(0, position) + data);
    },
    move: async (from, to) => disk.set(to, disk.get(from)).delete(from),
    remove: async uri => disk.delete(uri),
  };
  const client = createEngineClient({files});
  const posted = [];
  const page = {
    got: type => posted.filter(message => message.type === type),
    say: message => client.receive(encodeMessage(message)),
    load(loadId = 'first') {
      client.connect(text => posted.push(decodeMessage(text)));
      page.say({type: 'ready', loadId});
    },
    async ask(request) {
      const count = page.got('fileReply').length;
      page.say({type: 'file', id: 1, ...request});
      while (page.got('fileReply').length === count) await settle();
      return page.got('fileReply').at(-1);
    },
  };
  const wait = seconds => {
    for (let i = 0; i < seconds; i++) t.mock.timers.tick(1000);
  };
  return {client, page, disk, files, wait};
}

const WRITE = {method: 'write', uri: 'out.mp4', position: 0, data: 'masked'};

test('a job mounts the page, waits for it, and relays progress, timings and the result', async t => {
  const {client, page} = setUp(t);
  const heard = [];
  const hear = value => heard.push(value);
  client.subscribe(() => hear(client.getPageKey()));
  assert.equal(client.getPageKey(), null);
  const job = client.run('probe', {uri: 'a\nb'}, {onProgress: hear, onTimings: hear});
  page.load();
  assert.deepEqual(page.got('run'), [
    {type: 'run', id: 1, name: 'probe', params: {uri: 'a\nb'}, readsFiles: false},
  ]);
  page.say({type: 'progress', id: 1, fraction: 0.5});
  page.say({type: 'done', id: 1, result: 'answer', timings: {decode: 2}});
  assert.equal(await job, 'answer');
  assert.deepEqual(heard, [1, 0.5, {decode: 2}]);
});

test('output appears only when its job succeeds, and the job can read it back before', async t => {
  const {client, page, disk} = setUp(t);
  disk.set('out.mp4', 'an older, longer export');
  const job = client.run('exportMasked', {uri: 'in.mp4'});
  page.load();
  await page.ask(WRITE);
  assert.equal((await page.ask({method: 'read', uri: 'out.mp4', start: 0, end: 4})).data, 'mask');
  assert.equal(disk.get('out.mp4'), 'an older, longer export');
  page.say({type: 'done', id: 1});
  await job;
  assert.deepEqual(Object.fromEntries(disk), {'in.mp4': 'original', 'out.mp4': 'masked'});
});

test('cancelling removes a write that was under way, and refuses later ones', async t => {
  const {client, page, disk} = setUp(t);
  const controller = new AbortController();
  const job = client.run('exportMasked', {uri: 'in.mp4'}, controller);
  page.load();
  page.say({type: 'file', id: 1, ...WRITE});
  controller.abort();
  await assert.rejects(job, {code: 'cancelled'});
  assert.equal(page.got('cancel').length, 1);
  assert.equal((await page.ask(WRITE)).error.code, 'cancelled');
  assert.deepEqual([...disk.keys()], ['in.mp4']);
  await assert.rejects(client.run('probe', {}, controller), {code: 'cancelled'});
});

test('a job cannot write over its source, and hears of a full disk', async t => {
  const {client, page, files} = setUp(t);
  client.run('exportMasked', {uri: 'in.mp4'});
  page.load();
  assert.match((await page.ask({...WRITE, uri: 'in.mp4'})).error.detail.reason, /original/);
  files.writeRange = () => Promise.reject({code: 'diskFull'});
  assert.equal((await page.ask(WRITE)).error.code, 'diskFull');
});

test('a killed page fails its job, leaves no file and is mounted afresh', async t => {
  const {client, page, disk} = setUp(t);
  const job = client.run('exportMasked', {uri: 'in.mp4'});
  page.load();
  await page.ask(WRITE);
  client.pageKilled();
  await assert.rejects(job, {code: 'pageKilled'});
  assert.deepEqual([[...disk.keys()], client.getPageKey()], [['in.mp4'], 2]);

  client.pageKilled();
  assert.equal(client.getPageKey(), null, 'with no job, there is no restart loop');
});

test('a second greeting is harmless, but a reloaded page has lost its jobs', async t => {
  const {client, page} = setUp(t);
  const [kept, lost] = [client.run('probe'), client.run('probe')];
  page.load();
  page.load();
  assert.equal(page.got('run').length, 2);
  page.say({type: 'done', id: 1, result: 'kept'});
  page.load('second');
  await assert.rejects(lost, {code: 'pageKilled'});
  assert.equal(await kept, 'kept');
});

test('the watchdog spares a slow page and ends a silent one', async t => {
  const {client, page, wait} = setUp(t);
  const job = client.run('scanVideo');
  page.load();
  for (let minute = 0; minute < 10; minute++) {
    wait(60);
    page.say({type: 'pong'});
  }
  assert.equal(client.getPageKey(), 1);
  wait(100);
  await assert.rejects(job, {code: 'pageKilled'});

  const neverLoaded = client.run('probe');
  wait(100);
  await assert.rejects(neverLoaded, {code: 'pageKilled'});
});

test('an idle page is released', async t => {
  const {client, page, wait} = setUp(t);
  const job = client.run('warm');
  page.load();
  page.say({type: 'failed', id: 1, code: 'tooLong', detail: {limit: '120 min'}});
  await assert.rejects(job, {code: 'tooLong', detail: {limit: '120 min'}});
  wait(100);
  assert.equal(client.getPageKey(), 1);
  wait(30);
  assert.equal(client.getPageKey(), null);
});

test('background jobs yield to a foreground job', async t => {
  const {client, page} = setUp(t);
  const started = () => page.got('run').map(({name}) => name);
  const running = client.run('running', {}, {background: true});
  page.load();
  client.run('urgent');
  client.run('waiting', {}, {background: true});
  await assert.rejects(running, {code: 'cancelled'});
  assert.deepEqual(started(), ['running', 'urgent']);
  page.say({type: 'done', id: 2});
  assert.deepEqual(started(), ['running', 'urgent', 'waiting']);
});
