import {loadAsset} from '@kerbsight/engine/page/assets.js';
import {Map as MapLibre, NavigationControl, setWorkerUrl} from 'maplibre-gl';
import {paintImagesOnDemand} from './images.js';
import {managePins} from './pins.js';
import {PIN_LAYERS, PIN_SOURCES} from './pinStyle.js';
import {mapStyle} from './style.js';
import {serveTiles} from './tiles.js';
import {manageView} from './view.js';

const CREDIT = '© OpenStreetMap contributors · Natural Earth';

const addElement = (id, properties) =>
  document.body.appendChild(Object.assign(document.createElement('div'), {id, ...properties}));

async function loadParts() {
  const [worker, archives] = await Promise.all([loadAsset('worker'), loadAsset('archives')]);
  const workerUrl = URL.createObjectURL(new Blob([worker], {type: 'text/javascript'}));
  // That ending asks MapLibre for a classic worker: a page on file:// cannot start a module one.
  setWorkerUrl(`${workerUrl}#.cjs`);
  return JSON.parse(new TextDecoder().decode(archives));
}

/** Draws the map, and resolves to the handlers of the host's further messages. */
export async function openMap({language, centre, zoom = 15, texts, still, controls}, send) {
  const {land, cities} = await loadParts();
  const sources = {land: serveTiles('land', [land]), streets: serveTiles('streets', cities)};
  const style = mapStyle({...sources, ...PIN_SOURCES}, language);
  document.documentElement.lang = language;
  const container = addElement('map', {ariaBusy: 'true'});
  const notice = addElement('notice', {textContent: texts.noStreets, role: 'status', hidden: true});
  addElement('credit', {textContent: CREDIT});

  const map = new MapLibre({
    container,
    style: {...style, layers: [...style.layers, ...PIN_LAYERS]},
    center: centre ?? cities[0].centre,
    zoom,
    maxZoom: 19,
    maxPitch: 0,
    interactive: !still,
    dragRotate: false,
    cooperativeGestures: Boolean(controls),
    attributionControl: false,
    validateStyle: false,
    locale: {'Map.Title': texts.map},
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  if (controls) map.addControl(new NavigationControl({showCompass: false}));
  paintImagesOnDemand(map);
  for (const event of ['dataloading', 'movestart', 'idle']) {
    map.on(event, () => (container.ariaBusy = String(event !== 'idle')));
  }
  map.on('movestart', () => send({type: 'moving'}));
  await map.once('style.load');

  return {
    ...managePins(map, id => send({type: 'tap', id})),
    ...manageView(map, cities, ({hasStreets, ...view}) => {
      notice.hidden = hasStreets;
      send({type: 'moved', ...view});
    }),
  };
}
