import {wechatTestCode} from './server.js';

export const signInDrivers = async api => ({
  ana: await api.signIn('Ana'),
  li: await api.ask('POST', '/auth/wechat', {body: {code: wechatTestCode('小李 🚗')}}),
});

// Signed links change by the hour.
const withoutLinks = (key, value) => (key === 'url' || key === 'thumbUrl' ? undefined : value);

/** All that the API can tell of a fixture's database. */
export async function readAnswers(api) {
  const answers = {map: await api.ask('GET', '/spots?bbox=-180,-90,180,90')};
  for (const [name, {token}] of Object.entries(await signInDrivers(api))) {
    answers[name] = {quota: await api.ask('PUT', '/quota/2027-01', {token, body: {used: 0}})};
    for (const path of ['/me', '/me/spots', '/entitlements']) {
      Object.assign(answers[name], await api.ask('GET', path, {token}));
    }
  }
  for (const path of ['/reports', '/reports?status=dismissed', '/log']) {
    answers[path] = (await api.moderate('GET', path)).items;
  }
  return JSON.parse(JSON.stringify(answers, withoutLinks));
}
