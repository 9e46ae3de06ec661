import {spawn} from 'node:child_process';
import {createRequire} from 'node:module';
import {fileURLToPath} from 'node:url';

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
const PREVIEW = fileURLToPath(new URL('..', import.meta.url));

/** Runs the Expo CLI offline, so that it contacts nobody. */
export const spawnExpo = (args, {cwd = PREVIEW, env, stdio}) =>
  spawn(process.execPath, [cli, ...args], {
    cwd,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
      ...env,
    },
    stdio,
  });
