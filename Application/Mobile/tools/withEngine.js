import {createDetector} from '@kerbsight/engine/client/detector.js';
import {createEngineClient} from '@kerbsight/engine/client/engineClient.js';
import {createMedia} from '@kerbsight/engine/client/media.js';
import {createRemuxer} from '@kerbsight/engine/client/remuxer.js';

/** Completes a device's services with the engine, which works on that device's files. */
export function withEngine(device) {
  const engine = createEngineClient({files: device.files});
  return {
    ...device,
    engine,
    detector: createDetector(engine),
    media: createMedia(engine),
    remuxer: createRemuxer(device.files),
  };
}
