import {readFileSync} from 'node:fs';
import {z} from 'zod';
import {createDocument} from 'zod-openapi';
import {Failure} from '../api/answers.js';
import {RESOURCES} from '../api/index.js';
import {ERRORS} from '../errors.js';

export const OPENAPI_FILE = new URL('../../../docs/openapi.json', import.meta.url);

const {version} = JSON.parse(readFileSync(new URL('../package.json', import.meta.url)));

const driver = [{driver: []}];
const SECURITY = {
  anyone: [],
  optionalDriver: [{}, ...driver],
  driverToken: driver,
  driver,
  contributor: driver,
  moderator: [{moderator: []}],
};

const json = schema => ({'application/json': {schema}});
const CONTENT = {
  json,
  form: schema => ({'application/x-www-form-urlencoded': {schema}}),
  photo: schema => ({'multipart/form-data': {schema: schema.extend({photo: z.file()})}}),
};

function operation(tag, {summary, access, params, query, body, encoding, answer, statuses}) {
  const successes = Object.entries(statuses ?? {[answer ? 200 : 204]: 'Done'}).map(
    ([status, description]) => [status, {description, content: answer && json(answer)}],
  );
  return {
    tags: [tag],
    summary,
    security: SECURITY[access],
    requestParams: {...(params && {path: params}), ...(query && {query})},
    requestBody: body && {content: CONTENT[encoding ?? 'json'](body)},
    responses: {
      ...Object.fromEntries(successes),
      default: {$ref: '#/components/responses/Failure'},
    },
  };
}

/** The API's description, made from the schemas that the routes validate with. */
export function openapiDocument() {
  const paths = {};
  for (const [tag, routes] of Object.entries(RESOURCES)) {
    for (const route of routes) {
      const [method, path] = route.call.replace(/:(\w+)/g, '{$1}').split(' ');
      paths[path] = {...paths[path], [method.toLowerCase()]: operation(tag, route)};
    }
  }
  const codes = Object.entries(ERRORS).map(
    ([code, [status, text]]) => `- ${status} \`${code}\`: ${text}`,
  );
  const bearer = description => ({type: 'http', scheme: 'bearer', description});
  return createDocument({
    openapi: '3.1.0',
    info: {title: 'Kerbsight API', version},
    paths,
    components: {
      responses: {Failure: {description: codes.join('\n'), content: json(Failure)}},
      securitySchemes: {
        driver: bearer('From POST /auth/apple or /auth/wechat.'),
        moderator: bearer('From POST /moderation/session.'),
      },
    },
  });
}
