import {spawn} from 'node:child_process';
import {createRequire} from 'node:module';
import {fileURLToPath} from 'node:url';

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs the Expo CLI on the preview project, offline, so that it contacts nobody. */
export const spawnExpo = (args, {env, stdio}) =>
  spawn(process.execPath, [cli, ...args], {
    cwd: fileURLToPath(new URL('..', import.meta.url)),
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
