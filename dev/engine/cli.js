// npm run -s engine -- COMMAND ARGUMENT...
// A command is a file in commands/ whose default export takes the arguments. Each value that it
// yields is printed as a line of JSON.
import {readdir} from 'node:fs/promises';
import {describeFailure} from './describeFailure.js';

const folder = new URL('commands/', import.meta.url);
const names = (await readdir(folder)).map(file => file.replace(/\.js$/, ''));
const [name, ...args] = process.argv.slice(2);

// npm runs scripts in the project's root, but paths are typed from where the user stands.
process.chdir(process.env.INIT_CWD ?? '.');

try {
  if (!names.includes(name)) throw new Error(`Usage: npm run -s engine -- ${names.join('|')} ...`);
  const {default: command} = await import(new URL(`${name}.js`, folder));
  for await (const line of (await command(args)) ?? []) console.log(JSON.stringify(line));
} catch (error) {
  console.error(describeFailure(error));
  process.exitCode = 1;
}
