// The records that the API returns. The tests hold every answer against these.
import {hoursSchema, SPOT_STATUSES, spotChangesSchema} from '@kerbsight/rules';
import {z} from 'zod';
import {ERRORS} from '../errors.js';

export const id = z.guid();
export const date = z.iso.datetime();
export const count = z.int().min(0);
export const text = z.string();
export const record = z.strictObject;
export const spotStatus = z.enum(SPOT_STATUSES);

export const pageOf = item =>
  record({items: z.array(item), total: count, page: count, pageSize: count});

export const User = record({
  id,
  provider: z.enum(['apple', 'wechat']),
  displayName: text,
  avatarUrl: text.nullable(),
  banned: z.boolean(),
  createdAt: date,
}).meta({id: 'User'});

export const Entitlement = record({
  id,
  userId: id.nullable(),
  appUserId: text,
  source: z.enum(['reward', 'legacy']),
  plan: z.null(),
  spotId: id.nullable(),
  startsAt: date,
  endsAt: date.nullable(),
  autoRenew: z.literal(false),
}).meta({id: 'Entitlement'});

export const Photo = record({
  id,
  pHash: text,
  capturedInApp: z.boolean(),
  capturedAt: date,
  width: count,
  height: count,
  url: text,
  thumbUrl: text,
}).meta({id: 'Photo'});

export const Spot = record({
  id,
  lat: z.number(),
  lng: z.number(),
  addressText: text,
  description: text,
  freeConditions: text,
  hours: hoursSchema,
  maxStayMinutes: count.nullable(),
  photoIds: z.array(id),
  firstApprovedAt: date.nullable(),
  updatedAt: date,
}).meta({id: 'Spot'});

export const OwnSpot = Spot.extend({
  authorId: id,
  status: spotStatus,
  revision: count,
  validChars: count,
  rewardEligible: z.boolean(),
  rewardGranted: z.boolean(),
  rejectReason: text.nullable(),
  createdAt: date,
  submittedAt: date.nullable(),
  photos: z.array(Photo),
}).meta({id: 'OwnSpot', description: 'A spot as its author and the moderators see it.'});

export const Report = record({
  id,
  spotId: id,
  userId: id,
  type: z.enum(['correction', 'abuse']),
  text,
  changes: spotChangesSchema.nullable(),
  status: z.enum(['open', 'resolved', 'dismissed']),
  createdAt: date,
}).meta({id: 'Report'});

export const Failure = record({
  error: record({
    code: z.enum(Object.keys(ERRORS)),
    message: text,
    fields: z.record(text, text).optional(),
    details: z.looseObject({}).optional(),
  }),
});
