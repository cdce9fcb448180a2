import {z} from 'zod';

/** Parses to lowercase, as PostgreSQL returns it. */
export const idSchema = z.uuid().toLowerCase();

const MAX_TIMESTAMP = Date.UTC(2200, 0);

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().min(0).max(MAX_TIMESTAMP);

export const timestampQuerySchema = z.coerce.number().int().min(0).max(MAX_TIMESTAMP);

/** An IANA name. */
export const timeZoneSchema = z.string().regex(/^[\w/+:-]{1,64}$/);

export const coordinatesSchema = z.object({
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
});

/** `cursor` is the previous page's `nextCursor`. */
export const pageQuerySchema = z.object({cursor: idSchema.optional()});

/** Items are ordered by id. `nextCursor` is `null` on the last page. */
export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{items: z.ZodArray<Item>; nextCursor: z.ZodNullable<typeof idSchema>}> {
  return z.object({items: z.array(itemSchema), nextCursor: idSchema.nullable()});
}
