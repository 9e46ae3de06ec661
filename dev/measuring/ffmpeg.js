import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

export const X264 = ['-c:v', 'libx264', '-preset', 'veryfast'];

export const ffmpeg = (...args) =>
  promisify(execFile)('ffmpeg', ['-v', 'error', '-nostdin', '-y', ...args.flat().map(String)]);
