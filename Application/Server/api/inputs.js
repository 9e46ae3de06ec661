// Input that several routes take. The rules that forms share are in @kerbsight/rules.
import {randomUUID} from 'node:crypto';
import {filledTextSchema, idSchema, textSchema} from '@kerbsight/rules';
import {z} from 'zod';

export const idParams = z.object({id: idSchema});

/** A caller that chooses the id can repeat its request without making a twin. */
export const chosenId = idSchema.optional().transform(id => id ?? randomUUID());

export const flag = z.enum(['true', 'false']).transform(text => text === 'true');
export const pageQuery = z.object({page: z.coerce.number().int().min(1).max(1e6).default(1)});
export const searchText = textSchema(100).optional();
export const reason = filledTextSchema(500);
export const revision = z.int().min(1).describe('The revision that the moderator saw.');
