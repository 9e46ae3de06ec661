import {existsSync, readdirSync} from 'node:fs';
import {basename, resolve} from 'node:path';
import {parseArgs} from 'node:util';

function stop(message) {
  console.error(message);
  process.exit(2);
}

/**
 * The command behind `npm run eval` and `npm run bench`: runs each suite in `folder` and prints one
 * JSON line of figures for it. With --check, a figure under its suite's floor fails the run.
 */
export async function runSuites(folder, {needsDir}) {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      only: {type: 'string'},
      quick: {type: 'boolean', default: false},
      check: {type: 'boolean'},
    },
  });
  const dir = positionals[0] && resolve(process.env.INIT_CWD ?? '.', positionals[0]);
  if (!dir && needsDir) stop('Name a labelled folder: DIR [--only NAME,…] [--quick] [--check]');
  if (dir && !existsSync(dir)) stop(`There is no folder ${dir}.`);

  const known = readdirSync(folder)
    .filter(file => file.endsWith('.js'))
    .map(file => basename(file, '.js'));
  const names = values.only?.split(',') ?? known;
  if (!names.every(name => known.includes(name))) stop(`The suites are: ${known.join(', ')}.`);

  for (const name of names) {
    const suite = await import(new URL(`${name}.js`, folder));
    const figures = await suite.default({dir, quick: values.quick});
    if (!figures) continue;
    console.log(JSON.stringify({suite: name, ...figures}));
    for (const failure of (values.check && suite.floors?.(figures, values)) || []) {
      console.error(`${name}: ${failure}`);
      process.exitCode = 1;
    }
  }
}
