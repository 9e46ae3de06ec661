/**
 * The `Detector` interface. `find` lists any of plates, faces, vehicles and persons; `options` is
 * `{signal, onProgress, onTimings, background}`.
 */
export const createDetector = client => ({
  warm: (find, options) => client.run('warm', {find}, options),
  scanPhoto: (uri, params, options) => client.run('scanPhoto', {...params, uri}, options),
  scanVideo: (uri, params, options) => client.run('scanVideo', {...params, uri}, options),
  followBox: (uri, params, options) => client.run('followBox', {...params, uri}, options),
  watchRoad: (uri, params, options) => client.run('watchRoad', {...params, uri}, options),
  findTargets: (uri, params, options) => client.run('findTargets', {...params, uri}, options),
});
