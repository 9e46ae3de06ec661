import {NEAR} from './lens.js';
import {box, chance, hazy, oval, shade, shape, standing, wall} from './paint.js';
import {JUNCTION, KERB_X, PAVEMENT_WIDTH} from './world.js';

const PLOT_LENGTH = 20;
const PLOTS_IN_VIEW = 11;
/** The roadside repeats after this many metres, so that a scenario can loop without a jump. */
export const ROADSIDE_PERIOD = 480;
const FACADE_X = KERB_X + PAVEMENT_WIDTH + 5;
const STOREY = 3.2;
const WALLS = ['#d8c7ad', '#b9765c', '#e6e0d4', '#93a1b0', '#c9a27c', '#a9b3ad'];
const LEAVES = ['#3f7040', '#4c7d3c', '#356544'];
const LAMPS = {red: '#ff2a22', amber: '#ffb319', green: '#19f0a0'};

function drawBuilding(ctx, lens, {side, z, seed}) {
  const tint = colour => hazy(colour, z - lens.z);
  const colour = WALLS[Math.floor(chance(seed) * WALLS.length)];
  const storeys = 2 + Math.floor(chance(seed + 0.3) * 4);
  const top = storeys * STOREY + 0.8;
  const x = side * (FACADE_X + 2 * chance(seed + 0.6));
  const sills = Array.from({length: storeys}, (_, storey) => storey * STOREY + 1.1);
  const lit = shade(colour, side > 0 ? 0.05 : -0.24);
  const glass = tint(side > 0 ? '#5f7c99' : '#3c4f66');

  wall(ctx, lens, tint(lit), x, [0, top], [z, z + 16]);
  wall(ctx, lens, tint(shade(lit, -0.25)), x, [top - 0.4, top], [z, z + 16]);
  for (const sill of sills) {
    for (let bay = z + 1.2; bay < z + 15; bay += 3.8) {
      wall(ctx, lens, glass, x, [sill, sill + 1.6], [bay, bay + 2.2]);
    }
  }
  if (z < lens.z + NEAR) return;
  standing(ctx, lens, {x, z}, () => {
    ctx.scale(side, 1);
    box(ctx, tint(shade(colour, -0.1)), [0, 0, 13, top]);
    box(ctx, tint(shade(colour, -0.35)), [0, top - 0.4, 13, 0.4]);
    for (const sill of sills) [1.2, 4.2].forEach(bay => box(ctx, glass, [bay, sill, 1.6, 1.6]));
  });
}

function drawTree(ctx, lens, {side, z, seed}) {
  const leaves = LEAVES[Math.floor(chance(seed) * LEAVES.length)];
  standing(ctx, lens, {x: side * (KERB_X + PAVEMENT_WIDTH + 1), z}, () => {
    const size = 0.85 + 0.35 * chance(seed + 0.2);
    ctx.scale(size, size);
    shape(ctx, hazy('#4d3b2c', z - lens.z), 'M-.2 0L-.11 3.4H.11L.2 0Z');
    [-0.25, -0.05, 0.12].forEach((light, layer) => {
      const fill = hazy(shade(leaves, light), z - lens.z);
      for (let clump = 0; clump < 5; clump++) {
        const angle = 1.257 * clump + 6 * chance(seed + layer);
        const reach = 1 - 0.17 * layer;
        const [x, y] = [
          reach * Math.cos(angle) - 0.2 * layer,
          reach * Math.sin(angle) + 0.25 * layer,
        ];
        oval(ctx, fill, x, 4.3 + y, 1.05 - 0.27 * layer);
      }
    });
  });
}

function drawStreetLamp(ctx, lens, {side, z}) {
  standing(ctx, lens, {x: side * (KERB_X + 0.5), z}, () => {
    ctx.scale(-side, 1);
    const post = 'M-.07 .1V7Q-.07 7.9 .9 7.95H2.1V7.75H1.4V7.85H.9Q.05 7.8 .05 7L.07 .1Z';
    shape(ctx, hazy('#4b545e', z - lens.z), post);
  });
}

/** A gantry beyond the junction, with a signal over our lane and one on its post. */
export function drawTrafficLights(ctx, lens, {z, light}) {
  const postX = KERB_X + 0.5;
  standing(ctx, lens, {x: 0, z}, () => {
    box(ctx, '#4b545e', [postX - 0.1, 0.1, 0.2, 6.2]);
    box(ctx, '#4b545e', [-0.6, 5.95, postX + 0.6, 0.14]);
    for (const [x, y] of [
      [0, 6],
      [postX, 3.4],
    ]) {
      box(ctx, '#14171a', [x - 0.3, y - 0.75, 0.6, 1.5], 0.1);
      Object.entries(LAMPS).forEach(([name, colour], place) => {
        const lampY = y + 0.46 * (1 - place);
        if (name === light) oval(ctx, `${colour}40`, x, lampY, 0.25);
        oval(ctx, name === light ? colour : shade(colour, -0.85), x, lampY, 0.19);
        if (name === light) oval(ctx, shade(colour, 0.35), x, lampY, 0.09);
      });
    }
  });
}

/** The buildings, and the trees and lamps in front of them, each as {z, draw}. */
export function roadside(lens, stopLineZ) {
  const isClear = (z, length) =>
    stopLineZ === undefined || z + length < stopLineZ || z > stopLineZ + JUNCTION.lights + 1;
  const buildings = [];
  const furniture = [];
  const first = Math.floor(lens.z / PLOT_LENGTH);
  for (let plot = first; plot < first + PLOTS_IN_VIEW; plot++) {
    for (const side of [-1, 1]) {
      const z = plot * PLOT_LENGTH;
      const seed = (z % ROADSIDE_PERIOD) + 3 * side;
      buildings.push({draw: drawBuilding, side, z, seed});
      furniture.push({draw: drawTree, side, z: z + 8 + 3 * side, seed});
      if (plot % 2 === (side + 1) / 2) furniture.push({draw: drawStreetLamp, side, z: z + 16});
    }
  }
  return {
    buildings: buildings.filter(({z}) => isClear(z, 12)),
    furniture: furniture.filter(({z}) => isClear(z, 0)),
  };
}
