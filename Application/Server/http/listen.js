import {once} from 'node:events';
import {createServer} from 'node:http';
import {createHttpTerminator} from 'http-terminator';

const GRACE_MS = 20_000;

// Longer than a proxy's usual 60 s, so that it never reuses a connection that is being closed.
const KEEP_ALIVE_MS = 65_000;

/** Serves an app. `stop` takes no new requests and lets those under way finish. */
export async function listen(app, {port, host}) {
  const server = createServer({keepAliveTimeout: KEEP_ALIVE_MS}, app);
  const {terminate} = createHttpTerminator({server, gracefulTerminationTimeout: GRACE_MS});
  await once(server.listen(port, host), 'listening');
  return {port: server.address().port, stop: terminate};
}
