import {loadAsset} from '@kerbsight/engine/page/assets.js';
import {addProtocol, MercatorCoordinate} from 'maplibre-gl';
import {PMTiles} from 'pmtiles';
import QuickLRU from 'quick-lru';
import {CHUNK_BYTES} from '../chunks.js';

const chunks = new QuickLRU({maxSize: 24});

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

function touches(box, z, x, y) {
  const corner = step =>
    new MercatorCoordinate((x + step) / 2 ** z, (y + step) / 2 ** z).toLngLat();
  const [from, to] = [corner(0), corner(1)];
  return from.lng <= box.east && to.lng >= box.west && from.lat >= box.south && to.lat <= box.north;
}

/**
 * Serves `archives` as one tile set and returns its source for a style, so that the style's layers
 * exist once however many cities there are.
 */
export function serveTiles(name, archives) {
  const readers = archives.map(archive => ({...archive, tiles: new PMTiles(chunkSource(archive))}));
  addProtocol(name, async ({url}) => {
    const [z, x, y] = url.split('/').slice(-3).map(Number);
    for (const {box, tiles} of readers) {
      const tile = (!box || touches(box, z, x, y)) && (await tiles.getZxy(z, x, y));
      if (tile) return {data: tile.data};
    }
    return {data: new ArrayBuffer(0)};
  });
  const maxzoom = Math.min(...archives.map(archive => archive.maxZoom));
  return {type: 'vector', tiles: [`${name}://tiles/{z}/{x}/{y}`], maxzoom};
}
