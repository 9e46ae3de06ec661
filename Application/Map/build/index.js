import {buildMap} from './buildMap.js';

await buildMap();
