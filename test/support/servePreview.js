import {serveBuiltPreview} from '../../dev/scripts/builtPreview.js';

/** Builds and serves the app for the browser tests, unless APP_URL names one that is running. */
export default async function servePreview() {
  if (process.env.APP_URL) return undefined;
  const {url, close} = await serveBuiltPreview();
  process.env.APP_URL = url;
  return close;
}
