import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import test from 'node:test';
import {OPENAPI_FILE, openapiDocument} from '../scripts/openapiDocument.js';

test('docs/openapi.json matches the routes (npm run openapi -w Application/Server)', async () => {
  const current = JSON.parse(JSON.stringify(openapiDocument()));
  assert.deepEqual(JSON.parse(await readFile(OPENAPI_FILE)), current);
});
