import {z} from 'zod';
import {ApiError} from '../errors.js';
import {createProviderClient, providerFault, readAnswer} from './providerClient.js';

const WECHAT = 'https://api.weixin.qq.com';

// The code is invalid, already used or expired. Any other failure is WeChat's or our settings'.
const BAD_CODE = [40029, 40163, 42003];

const providerId = z.string().min(1).max(255);
const accessSchema = z.object({access_token: z.string(), openid: providerId});
const profileSchema = z.object({
  nickname: z.string().trim().max(100).catch(''),
  headimgurl: z.httpUrl().max(990).nullable().catch(null),
  unionid: providerId.nullable().catch(null),
});

export function createWeChatProvider({appId, appSecret, origin = WECHAT, timeoutMs}) {
  const ask = createProviderClient({origin, timeoutMs});

  // WeChat reports failure inside a 200.
  async function get(url, params, schema) {
    const {data} = await ask({url, params});
    if (BAD_CODE.includes(data?.errcode)) throw new ApiError('signInRejected');
    if (data?.errcode) throw providerFault(`WeChat answered ${data.errcode}.`);
    return readAnswer(schema, data);
  }

  return {
    async verify(code) {
      const grant = {appid: appId, secret: appSecret, code, grant_type: 'authorization_code'};
      const access = await get('/sns/oauth2/access_token', grant, accessSchema);
      const profile = await get('/sns/userinfo', access, profileSchema);
      return {
        subject: access.openid,
        unionId: profile.unionid,
        displayName: profile.nickname,
        // Phones refuse to load a picture over plain http.
        avatarUrl: profile.headimgurl?.replace(/^http:/, 'https:'),
      };
    },
  };
}
