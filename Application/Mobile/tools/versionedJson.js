/** Writes and reads JSON text that carries its `formatVersion`. */
export const versionedJson = version => ({
  stringify: content => JSON.stringify({formatVersion: version, ...content}),

  /** Null for text that is missing, damaged or of another version. */
  parse(text) {
    try {
      const {formatVersion, ...content} = JSON.parse(text);
      return formatVersion === version ? content : null;
    } catch {
      return null;
    }
  },
});
