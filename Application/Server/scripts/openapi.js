import {writeFile} from 'node:fs/promises';
import {OPENAPI_FILE, openapiDocument} from './openapiDocument.js';

await writeFile(OPENAPI_FILE, JSON.stringify(openapiDocument()));
