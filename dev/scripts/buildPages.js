import {execSync} from 'node:child_process';

/** Builds the engine, the map and the back office. Each build is cached. */
export const buildPages = () =>
  execSync('npm run -s build', {cwd: new URL('../..', import.meta.url), stdio: ['ignore', 2, 2]});
