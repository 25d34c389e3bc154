import { z } from 'zod';

export const SCHEMA_VERSION = 1;

const envelopeSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  data: z.unknown(),
});

export type StoredValue<T> =
  | { status: 'loaded'; value: T }
  | { status: 'missing' }
  /** Damaged, or written in a newer format. Callers must not overwrite it. */
  | { status: 'unreadable' };

/** Throws when `value` fails `schema`, so that nothing unreadable is ever written. */
export function serializeValue<T>(schema: z.ZodType<T>, value: T): string {
  return JSON.stringify({
    schemaVersion: SCHEMA_VERSION,
    data: schema.parse(value),
  });
}

export function parseValue<T>(
  schema: z.ZodType<T>,
  text: string | null | undefined,
): StoredValue<T> {
  if (text === null || text === undefined) {
    return { status: 'missing' };
  }
  try {
    const { data } = envelopeSchema.parse(JSON.parse(text));
    return { status: 'loaded', value: schema.parse(data) };
  } catch {
    return { status: 'unreadable' };
  }
}
