// Makes a moderator, resets a password or disables an account.
import {text} from 'node:stream/consumers';
import {parseArgs} from 'node:util';
import askPassword from '@inquirer/password';
import dotenv from 'dotenv';
import {setModeratorPassword} from '../auth/passwords.js';
import {migrate} from '../db/migrate.js';
import {disableModerator} from '../db/moderatorStore.js';
import {createPool} from '../db/pool.js';
import {readDatabaseUrl} from '../settings.js';

const USAGE = `Usage: npm run moderator -w Application/Server -- NAME [--disable]
The password is asked for, or read from standard input.`;

// Never an argument, which the shell's history and the process list would show.
const readPassword = async () =>
  process.stdin.isTTY
    ? askPassword({message: 'Password (12 characters or more):', mask: true})
    : (await text(process.stdin)).replace(/\r?\n$/, '');

async function change(pool, username, {disable}) {
  await migrate(pool);
  if (!disable) {
    await setModeratorPassword(pool, {username, password: await readPassword()});
    return `${username} can sign in at /admin/.`;
  }
  if (!(await disableModerator(pool, username))) throw new Error(`${username} is not a moderator.`);
  return `${username} is signed out and disabled.`;
}

dotenv.config({quiet: true});
try {
  const options = {disable: {type: 'boolean'}, help: {type: 'boolean'}};
  const {positionals, values} = parseArgs({options, allowPositionals: true});
  if (positionals.length !== 1 || values.help) throw new Error(USAGE);
  const pool = createPool(readDatabaseUrl(process.env));
  console.log(await change(pool, positionals[0], values).finally(() => pool.end()));
} catch (error) {
  console.error(error.message || error.code);
  process.exitCode = 1;
}
