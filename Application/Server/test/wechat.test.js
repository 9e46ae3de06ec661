import assert from 'node:assert/strict';
import test from 'node:test';
import {createWeChatProvider} from '../auth/wechat.js';
import {createLogger} from '../http/logging.js';
import {startMockWeChat} from './support/mockProviders.js';
import {outcome, startTestServer, wechatTestCode} from './support/server.js';

const wechat = await startMockWeChat();
const log = [];
const {api} = await startTestServer({
  providers: {wechat: createWeChatProvider(wechat.settings)},
  logger: createLogger('info', {write: line => log.push(line)}),
});

const post = code => api.call('POST', '/auth/wechat', {body: {code}});
const EXCHANGE = '/sns/oauth2/access_token';

test('a code gives a user with WeChat’s name and an https avatar, once', async () => {
  const headimgurl = 'http://avatars.example.com/1/132';
  const code = wechat.consent({openid: 'oLi', nickname: '小李 🚗', headimgurl, unionid: 'u1'});
  const {provider, displayName, avatarUrl} = (await post(code)).body.user;
  assert.deepEqual(
    [provider, displayName, avatarUrl],
    ['wechat', '小李 🚗', 'https://avatars.example.com/1/132'],
  );
  assert.equal(await outcome(post(code)), '401 signInRejected');
});

test('ids that differ by case are different users, and an empty avatar is none', async () => {
  const upper = (await post(wechat.consent({openid: 'oAb', headimgurl: ''}))).body.user;
  const lower = (await post(wechat.consent({openid: 'oab'}))).body.user;
  assert.notEqual(upper.id, lower.id);
  assert.equal(upper.avatarUrl, null);
});

test('the test login is refused', async () => {
  assert.equal(await outcome(post(wechatTestCode('li'))), '401 signInRejected');
});

test('a failure inside a 200 signs nobody in', async () => {
  for (const [path, body] of [
    [EXCHANGE, {errcode: -1, errmsg: 'system busy'}],
    [EXCHANGE, {access_token: 'no openid'}],
    [EXCHANGE, '<html>'],
    ['/sns/userinfo', {errcode: 40003}],
  ]) {
    wechat.breakOnce(path, res => res.send(body));
    assert.equal(await outcome(post(wechat.consent({openid: 'o'}))), '502 providerUnavailable');
  }
});

test('a silent WeChat times out', async () => {
  const slow = await startMockWeChat();
  slow.breakOnce(EXCHANGE, () => {});
  const provider = createWeChatProvider({...slow.settings, timeoutMs: 100});
  await assert.rejects(provider.verify('code'), {code: 'providerUnavailable'});
});

test('the log holds no token, code, secret or position', async () => {
  const code = wechat.consent({openid: 'logged'});
  wechat.breakOnce(EXCHANGE, res => res.sendStatus(500));
  await post(code);
  const {token} = (await post(code)).body;
  await api.ask('GET', '/spots?bbox=120.1234,30,121,31', {token});
  await api.ask('GET', '/health');

  const written = log.join('');
  assert.match(written, /"path":"\/spots"/);
  assert.match(written, /providerUnavailable/);
  for (const secret of [token, code, wechat.settings.appSecret, '120.1234']) {
    assert.ok(!written.includes(secret), secret);
  }
});
