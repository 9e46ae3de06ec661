import {existsSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

const KINDS = {
  drives: entry => Array.isArray(entry.plates),
  plates: entry => entry.objects?.[0]?.kind === 'plate',
  faces: entry => entry.objects?.[0]?.kind === 'face',
};

function entriesIn(folder) {
  const labels = join(folder, 'labels.json');
  const entries = existsSync(labels) ? JSON.parse(readFileSync(labels, 'utf8')) : [];
  return entries.map(entry => ({...entry, path: join(folder, entry.file)}));
}

/** The labelled drives, plates or faces in `dir` or in its folder of that name, each with a `path`. */
export const labelledFiles = (dir, name) =>
  [join(dir, name), dir].map(entriesIn).find(entries => entries.some(KINDS[name])) ?? [];
