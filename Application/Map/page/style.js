// Every layer is filtered out of each tile and drawn on each frame, and every kind of paint (dashes,
// outlines, colours by data) compiles a shader as the map opens. So there are few, and plain ones.
import {labelLayers} from './labelStyle.js';
import {STREET_LAYERS} from './streetStyle.js';
import {WORLD_LAYERS} from './world.js';

export const mapStyle = (sources, language) => ({
  version: 8,
  sources,
  transition: {duration: 0},
  layers: [...WORLD_LAYERS, ...STREET_LAYERS, ...labelLayers(language)],
});
