import {buildEngine} from './buildEngine.js';

await buildEngine();
