// The two facts about an MP4 or MOV that Mediabunny does not give.

const viewAt = async (read, start, end) => new DataView((await read(start, end)).buffer);

/** The boxes directly inside `parent`, each as `{type, start, end}` of its content. */
async function* boxesIn(read, parent) {
  for (let at = parent.start; at + 8 <= parent.end;) {
    const header = await viewAt(read, at, Math.min(parent.end, at + 16));
    const isWide = header.getUint32(0) === 1 && header.byteLength === 16;
    const size = isWide ? Number(header.getBigUint64(8)) : header.getUint32(0) || parent.end - at;
    if (size < 8) return;
    const type = String.fromCharCode(...new Uint8Array(header.buffer, 4, 4));
    yield {type, start: at + (isWide ? 16 : 8), end: at + size};
    at += size;
  }
}

async function findBox(read, parent, [type, ...inner]) {
  for await (const box of boxesIn(read, parent)) {
    if (box.type === type) return inner.length ? findBox(read, box, inner) : box;
  }
  return null;
}

/**
 * The file's index, or null if the file stops before its index or its frames do. Mediabunny would
 * quietly play the part that is there. Other trailing bytes are a maker's own, and are let be.
 */
export async function findMovieBox(read, size) {
  let movie = null;
  for await (const box of boxesIn(read, {start: 0, end: size})) {
    if (box.end > size && ['moov', 'moof', 'mdat'].includes(box.type)) return null;
    if (box.type === 'moov') movie = box;
  }
  return movie;
}

/** The field after the two dates: a movie header's timescale, or a track header's id. */
async function headerField(read, parent, type) {
  const {start} = await findBox(read, parent, [type]);
  const view = await viewAt(read, start, start + 24);
  return view.getUint32(view.getUint8(0) === 1 ? 20 : 12);
}

/** The edits' total length, or 0 unless just one of them shows media. */
function shownTicks(list) {
  const isWide = list.getUint8(0) === 1;
  const number = at => (isWide ? Number(list.getBigInt64(at)) : list.getInt32(at));
  const edits = Array.from({length: list.getUint32(4)}, (_, i) => {
    const at = 8 + i * (isWide ? 20 : 12);
    return {ticks: number(at), isEmpty: number(at + (isWide ? 8 : 4)) === -1};
  });
  const shown = edits.filter(edit => !edit.isEmpty);
  const isPlainCut = shown.length === 1 && shown[0].ticks > 0;
  return isPlainCut ? edits.reduce((sum, edit) => sum + edit.ticks, 0) : 0;
}

/**
 * When players stop showing a track. A phone trims a video by its edit list and keeps the frames
 * that were cut, and those must not come back in an export.
 */
export async function editedEndSec(read, movie, trackId) {
  for await (const track of boxesIn(read, movie)) {
    if (track.type !== 'trak' || (await headerField(read, track, 'tkhd')) !== trackId) continue;
    const list = await findBox(read, track, ['edts', 'elst']);
    // A fragmented file's index is written before its length is known.
    if (!list || (await findBox(read, movie, ['mvex']))) break;
    const ticks = shownTicks(await viewAt(read, list.start, list.end));
    return ticks / (await headerField(read, movie, 'mvhd')) || Infinity;
  }
  return Infinity;
}
