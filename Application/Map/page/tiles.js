import {loadAsset} from '@kerbsight/engine/page/assets.js';
import {addProtocol} from 'maplibre-gl';
import {PMTiles} from 'pmtiles';
import QuickLRU from 'quick-lru';
import {CHUNK_BYTES} from '../chunks.js';
import {tilesInView, touches} from './tileGrid.js';

const chunks = new QuickLRU({maxSize: 96});

function loadChunk(name) {
  if (!chunks.has(name)) {
    const chunk = loadAsset(`tiles/${name}`);
    chunk.catch(() => chunks.delete(name));
    chunks.set(name, chunk);
  }
  return chunks.get(name);
}

const chunkSource = ({id, size}) => ({
  getKey: () => id,
  async getBytes(offset, length) {
    const bytes = new Uint8Array(Math.min(length, size - offset));
    for (let done = 0; done < bytes.length;) {
      const at = offset + done;
      const chunk = await loadChunk(`${id}/${Math.floor(at / CHUNK_BYTES)}`);
      const part = chunk.subarray(at % CHUNK_BYTES).subarray(0, bytes.length - done);
      bytes.set(part, done);
      done += CHUNK_BYTES - (at % CHUNK_BYTES);
    }
    return {data: bytes.buffer};
  },
});

/**
 * Serves `archives` as one tile set, so that the style's layers exist once however many cities there
 * are. Returns its `source` for a style, and `readAhead` for tiles that will soon be asked for.
 */
export function serveTiles(name, archives) {
  const readers = archives.map(archive => ({...archive, tiles: new PMTiles(chunkSource(archive))}));
  const ahead = new Map();

  async function read(url) {
    const [z, x, y] = url.split('/').slice(-3).map(Number);
    for (const {box, tiles} of readers) {
      const tile = (!box || touches(box, z, x, y)) && (await tiles.getZxy(z, x, y));
      if (tile) return {data: tile.data};
    }
    return {data: new ArrayBuffer(0)};
  }

  addProtocol(name, ({url}) => {
    const tile = ahead.get(url) ?? read(url);
    // Its bytes move to the worker, so they can be given only once.
    ahead.delete(url);
    return tile;
  });
  const maxzoom = Math.min(...archives.map(archive => archive.maxZoom));
  return {
    source: {type: 'vector', tiles: [`${name}://tiles/{z}/{x}/{y}`], maxzoom},
    readAhead(view) {
      for (const tile of tilesInView(view, maxzoom)) {
        ahead.set(`${name}://tiles/${tile}`, read(tile));
      }
      return Promise.all(ahead.values());
    },
  };
}
