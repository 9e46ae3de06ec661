/** The media interface. `options` is `{signal, onProgress, onTimings, background}`. */
export const createMedia = client => ({
  probe: (uri, options) => client.run('probe', {uri}, options),
  still: (uri, params, options) => client.run('still', {...params, uri}, options),
  exportMasked: (uri, params, options) => client.run('exportMasked', {...params, uri}, options),
});
