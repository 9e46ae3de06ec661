import {noteEvent} from '../controls';
import {fileAt} from './opfs';

/** Hands a file to the browser's downloads, which stand in for whatever leaves the app. */
export async function download(kind, uri) {
  const file = await fileAt(uri);
  // The app may delete its file at once, so the download gets a copy.
  const href = URL.createObjectURL(await new Response(file.stream()).blob());
  Object.assign(document.createElement('a'), {href, download: file.name}).click();
  URL.revokeObjectURL(href);
  noteEvent(kind, file.name);
}
