import {EngineError} from '../errors.js';
import {fromBase64, toBase64} from './base64.js';
import {onMessage, send} from './bridge.js';
import {readFileRange} from './directRead.js';

// One message holds the app's JavaScript thread while it crosses, so ranges stay small.
const RANGE_BYTES = 2 ** 20;

const replies = new Map();
let lastCall = 0;

onMessage('fileReply', reply => {
  replies.get(reply.call)?.(reply);
  replies.delete(reply.call);
});

/** The app's files, for the job `id`. The app keeps what a job writes only if the job succeeds. */
export function createHostFiles(id) {
  const urls = new Map();

  async function ask(method, request) {
    const reply = await new Promise(resolve => {
      replies.set(++lastCall, resolve);
      send({type: 'file', id, call: lastCall, method, ...request});
    });
    if (reply.error) throw new EngineError(reply.error.code, reply.error.detail);
    return reply;
  }

  return {
    async size(uri) {
      const {size, url} = await ask('size', {uri});
      urls.set(uri, url);
      return size;
    },

    async readBytes(uri, start, end) {
      const direct = urls.get(uri) && (await readFileRange(urls.get(uri), start, end));
      if (direct) return direct;
      urls.delete(uri);

      const bytes = new Uint8Array(end - start);
      for (let at = start; at < end; at += RANGE_BYTES) {
        const until = Math.min(end, at + RANGE_BYTES);
        const range = fromBase64((await ask('read', {uri, start: at, end: until})).data);
        if (range.length < until - at) throw new EngineError('truncatedFile');
        bytes.set(range, at - start);
      }
      return bytes;
    },

    async writeBytes(uri, position, bytes) {
      for (let at = 0; at < bytes.length; at += RANGE_BYTES) {
        const data = toBase64(bytes.subarray(at, at + RANGE_BYTES));
        await ask('write', {uri, position: position + at, data});
      }
    },
  };
}
