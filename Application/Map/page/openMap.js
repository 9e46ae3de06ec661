import {loadAsset} from '@kerbsight/engine/page/assets.js';
import {Map as MapLibre, NavigationControl, prewarm, setWorkerUrl} from 'maplibre-gl';
import {paintImagesOnDemand} from './images.js';
import {managePins} from './pins.js';
import {managePosition} from './position.js';
import {mapStyle} from './style.js';
import {serveTiles} from './tiles.js';
import {manageView} from './view.js';
import {showWorldBeyond} from './world.js';

const CREDIT = '© OpenStreetMap contributors · Natural Earth';

const addElement = (id, properties) =>
  document.body.appendChild(Object.assign(document.createElement('div'), {id, ...properties}));

async function loadParts() {
  const [worker, archives] = await Promise.all([loadAsset('worker'), loadAsset('archives')]);
  const workerUrl = URL.createObjectURL(new Blob([worker], {type: 'text/javascript'}));
  // That ending asks MapLibre for a classic worker: a page on file:// cannot start a module one.
  setWorkerUrl(`${workerUrl}#.cjs`);
  prewarm();
  const {land, cities} = JSON.parse(new TextDecoder().decode(archives));
  return {cities, land: serveTiles('land', [land]), streets: serveTiles('streets', cities)};
}

// The worker starts while the host is still being greeted.
const parts = loadParts();

/** Draws the map, and resolves to the handlers of the host's further messages. */
export async function openMap({language, centre, zoom = 15, texts, still, controls}, send) {
  const {cities, land, streets} = await parts;
  centre ??= cities[0].centre;
  // Once the map exists, its first frames would hold up every step of reading them.
  await streets.readAhead({centre, zoom});
  document.documentElement.lang = language;
  const container = addElement('map', {ariaBusy: 'true'});
  const notice = addElement('notice', {textContent: texts.noStreets, role: 'status', hidden: true});
  addElement('credit', {textContent: CREDIT});

  const map = new MapLibre({
    container,
    style: mapStyle({land: land.source, streets: streets.source}, language),
    center: centre,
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
  for (const event of ['dataloading', 'movestart', 'render', 'idle']) {
    map.on(event, () => (container.ariaBusy = String(event !== 'idle')));
  }
  map.on('movestart', () => send({type: 'moving'}));
  await map.once('style.load');
  showWorldBeyond(map, cities);

  return {
    ...managePins(map, id => send({type: 'tap', id})),
    ...managePosition(map),
    ...manageView(map, cities, ({hasStreets, ...view}) => {
      notice.hidden = hasStreets;
      send({type: 'moved', ...view});
    }),
  };
}
