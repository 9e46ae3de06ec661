import {decodeMessage, encodeMessage} from '../client/messages.js';

const handlers = new Map();

export const send = message => window.ReactNativeWebView.postMessage(encodeMessage(message));

export const onMessage = (type, handler) => handlers.set(type, handler);

function receive({data, source}) {
  // A WebView's messages have no source, and an iframe's come from its parent.
  if (typeof data !== 'string' || (source && source !== window.parent)) return;
  const message = decodeMessage(data);
  handlers.get(message.type)?.(message);
}

// Captured, because Android dispatches on the document and the event does not bubble.
window.addEventListener('message', receive, true);
