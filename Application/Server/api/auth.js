// POST /auth/apple/nonce      anyone
// POST /auth/apple/callback   Apple's page
// POST /auth/apple            anyone
// POST /auth/wechat           anyone
import {stringify} from 'node:querystring';
import {APPLE_RETURN_URL, filledTextSchema, textSchema} from '@kerbsight/rules';
import {z} from 'zod';
import {beginAppleSignIn, signInWithApple, signInWithWeChat} from '../flows/accounts.js';
import {date, record, text, User} from './answers.js';

const session = record({token: text, user: User});

export const authRoutes = [
  {
    call: 'POST /auth/apple/nonce',
    summary: 'Begin a sign-in with Apple: Apple gets the hashed nonce, this API the nonce',
    access: 'anyone',
    limit: 'signIn',
    provider: 'apple',
    answer: record({
      nonce: text,
      hashedNonce: text,
      clientId: text,
      redirectUri: text,
      expiresAt: date,
    }),
    handle: (_request, context) => beginAppleSignIn(context),
  },
  {
    call: 'POST /auth/apple/callback',
    summary: 'Hand what Apple posts to the app, at its fixed address',
    access: 'anyone',
    limit: 'signIn',
    provider: 'apple',
    encoding: 'form',
    body: z
      .object({
        state: textSchema(500),
        code: textSchema(500),
        id_token: textSchema(4000),
        user: textSchema(1000),
        error: textSchema(100),
      })
      .partial(),
    statuses: {303: 'To the app'},
    handle: ({body, res}) => res.redirect(303, `${APPLE_RETURN_URL}?${stringify(body)}`),
  },
  {
    call: 'POST /auth/apple',
    summary: 'Sign in with Apple',
    access: 'anyone',
    limit: 'signIn',
    provider: 'apple',
    body: z.object({
      identityToken: filledTextSchema(4000),
      authorizationCode: filledTextSchema(500),
      nonce: filledTextSchema(100),
      displayName: textSchema(100).nullish(),
    }),
    answer: session,
    handle: ({body}, context) => signInWithApple(context, body),
  },
  {
    call: 'POST /auth/wechat',
    summary: 'Sign in with WeChat',
    access: 'anyone',
    limit: 'signIn',
    provider: 'wechat',
    body: z.object({code: filledTextSchema(200)}),
    answer: session,
    handle: ({body}, context) => signInWithWeChat(context, body),
  },
];
