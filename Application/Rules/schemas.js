// Each input's rules, once, for the forms and the server. A message is a key to translate:
// required, tooShort, tooLong, outOfRange or invalid.
import {z} from 'zod';
import {countValidCharacters} from './characters.js';
import {MAX_PERIODS} from './hours.js';
import {FREE_USES_PER_MONTH} from './quota.js';
import {TEXT_LIMITS} from './spots.js';
import {isFilledIn, MIN_CHARACTERS} from './submission.js';

const MAX_STAY_MINUTES = {min: 5, max: 7 * 24 * 60};

const wrongType = {error: ({input}) => ((input ?? '') === '' ? 'required' : 'invalid')};

const between = (min, max) => z.number(wrongType).min(min, 'outOfRange').max(max, 'outOfRange');
const wholeBetween = (min, max) => between(min, max).int('invalid');

export const textSchema = limit => z.string(wrongType).trim().max(limit, 'tooLong');
export const filledTextSchema = limit => textSchema(limit).refine(isFilledIn, 'required');
export const idSchema = z.guid(wrongType).toLowerCase();

const periodSchema = z
  .object({
    days: z.array(wholeBetween(1, 7), wrongType).min(1, 'required').max(7, 'tooLong'),
    from: z.string(wrongType).regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'invalid'),
    to: z.string(wrongType).regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'invalid'),
  })
  .refine(({from, to}) => from !== to, {path: ['to'], message: 'invalid'});

export const hoursSchema = z
  .array(periodSchema, wrongType)
  .min(1, 'required')
  .max(MAX_PERIODS, 'tooLong')
  .nullable();

const spotFields = {
  lat: between(-90, 90),
  lng: between(-180, 180),
  addressText: textSchema(TEXT_LIMITS.addressText),
  description: textSchema(TEXT_LIMITS.description),
  freeConditions: textSchema(TEXT_LIMITS.freeConditions),
  hours: hoursSchema,
  maxStayMinutes: wholeBetween(MAX_STAY_MINUTES.min, MAX_STAY_MINUTES.max).nullable(),
};

const basics = {
  description: spotFields.description.refine(
    text => countValidCharacters(text) >= MIN_CHARACTERS,
    'tooShort',
  ),
  freeConditions: filledTextSchema(TEXT_LIMITS.freeConditions),
};

export const SPOT_FIELDS = Object.keys(spotFields);

/** A draft needs only its position. */
export const spotDraftSchema = z.object({
  ...spotFields,
  addressText: spotFields.addressText.default(''),
  description: spotFields.description.default(''),
  freeConditions: spotFields.freeConditions.default(''),
  hours: spotFields.hours.default(null),
  maxStayMinutes: spotFields.maxStayMinutes.default(null),
});

/** The contribution form: a draft with the basics that every submission needs. */
export const spotFormSchema = spotDraftSchema.extend(basics);

/** Some fields of a published spot, as a correction would set them. */
export const spotChangesSchema = z.object({...spotFields, ...basics}).partial();

export const reportFormSchema = z.object({text: filledTextSchema(TEXT_LIMITS.report)});

export const reportSchema = reportFormSchema.extend({
  id: idSchema.optional(),
  spotId: idSchema,
  type: z.enum(['correction', 'abuse'], wrongType),
  changes: spotChangesSchema.nullish(),
});

export const quotaSchema = z.object({
  used: wholeBetween(0, FREE_USES_PER_MONTH),
  deviceId: textSchema(100).optional(),
});
