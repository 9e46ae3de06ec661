import {randomUUID} from 'expo-crypto';
import {useEffect, useState} from 'react';
import {useServices} from '../../../tools/ServicesContext';

// Long enough to skip the positions that a drag passes through.
const SETTLE_MS = 120;

/**
 * A picture that the engine renders of `uri` for `view`, which must be memoised; null asks for none.
 * Gives the latest as {uri, view}, which may still be that of an earlier view.
 */
export default function useStill(uri, view) {
  const {files, media} = useServices();
  const [still, setStill] = useState(null);

  useEffect(() => {
    if (!view) return undefined;
    const controller = new AbortController();
    const {signal} = controller;
    const outputUri = files.tempUri(`${randomUUID()}.jpg`);
    const timer = setTimeout(
      () =>
        media.still(uri, {...view, outputUri}, {signal}).then(
          () => (signal.aborted ? files.remove(outputUri) : setStill({uri: outputUri, view})),
          () => signal.aborted || setStill(null),
        ),
      SETTLE_MS,
    );
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [files, media, uri, view]);

  useEffect(
    () => () => {
      if (still) files.remove(still.uri);
    },
    [files, still],
  );

  return still;
}
