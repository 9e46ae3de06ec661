// The messages that this page takes and sends are listed in docs/map.md.
import {onMessage, send} from '@kerbsight/engine/page/bridge.js';
import libraryCss from 'maplibre-gl/dist/maplibre-gl.css?inline';
import {openMap} from './openMap.js';
import pageCss from './page.css?inline';

document.head.appendChild(document.createElement('style')).textContent = libraryCss + pageCss;

let opened;

onMessage('hello', () => send({type: 'ready'}));

onMessage('open', options => {
  opened ??= openMap(options, send).catch(error => send({type: 'failed', reason: error.message}));
});

for (const type of ['pins', 'select', 'position', 'view', 'fit', 'zoom']) {
  onMessage(type, async message => (await opened)?.[type](message));
}
