// V8 keeps every script that it compiles, so bytes that arrive in scripts stay in memory three times
// over: the assets, and on Android every bridge message. Where the host allows, the page reads files
// itself. `fetch` cannot read file://. Each function resolves to null if the WebView refuses.

const request = (url, prepare) =>
  new Promise(resolve => {
    const xhr = new XMLHttpRequest();
    xhr.open('GET', url);
    xhr.responseType = 'arraybuffer';
    xhr.onloadend = () => resolve(xhr.response);
    prepare?.(xhr);
    xhr.send();
  });

export async function readFileText(url) {
  const buffer = await request(url);
  return buffer && new TextDecoder().decode(buffer);
}

export async function readFileRange(url, start, end) {
  const buffer = await request(url, xhr => {
    xhr.setRequestHeader('Range', `bytes=${start}-${end - 1}`);
    // A WebView that ignores the range would load the whole file.
    xhr.onprogress = ({loaded}) => loaded > end - start && xhr.abort();
  });
  return buffer?.byteLength === end - start ? new Uint8Array(buffer) : null;
}
