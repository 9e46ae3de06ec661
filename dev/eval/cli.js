import {runSuites} from '../measuring/runSuites.js';

await runSuites(new URL('suites/', import.meta.url), {needsDir: true});
