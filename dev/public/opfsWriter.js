async function write({handle, position, bytes}) {
  const file = await handle.createSyncAccessHandle();
  try {
    file.write(bytes, {at: position});
  } finally {
    file.close();
  }
}

// A file has one writer at a time, so writes take turns. Each is answered with its error, if any.
let turn = Promise.resolve();
self.onmessage = ({data, ports: [port]}) => {
  turn = turn
    .then(() => write(data))
    .then(
      () => port.postMessage(null),
      error => port.postMessage(error),
    );
};
