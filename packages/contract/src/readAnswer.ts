import { z } from 'zod';
import { articleStateSchema, textBlockSchema } from './article';
import { entitlementStatusSchema } from './billing';
import { errorCodeSchema, obstacleSchema, refusalSchema } from './errors';
import { languageSchema } from './languages';
import { tierSchema } from './tiers';

const UNKNOWN = Symbol('unknown');

/** What an unknown value is most like. */
const nearestValues = new Map<z.ZodType, string>([
  [articleStateSchema, articleStateSchema.enum.synthesizing],
  [entitlementStatusSchema, entitlementStatusSchema.enum.active],
  [errorCodeSchema, errorCodeSchema.enum.SERVER_ERROR],
  [textBlockSchema.shape.kind, textBlockSchema.shape.kind.enum.paragraph],
  [tierSchema, tierSchema.enum.premium],
]);

/** No other value can stand for these, so what has an unknown one is itself unknown. */
const definingFields = new Set<z.ZodType>([languageSchema, obstacleSchema.shape.kind]);

function knownFields({ shape }: z.ZodObject<Record<string, z.ZodType>>, object: object): unknown {
  const fields = Object.entries(object).map(([name, value]) => {
    const field = shape[name];
    const known = knownPart(field, value);
    const anyWillDo = known === UNKNOWN && field instanceof z.ZodEnum && !definingFields.has(field);
    return [name, anyWillDo ? field.options[0] : known];
  });
  return fields.some(([, value]) => value === UNKNOWN) ? UNKNOWN : Object.fromEntries(fields);
}

function knownPart(schema: z.core.$ZodType | undefined, value: unknown): unknown {
  if (schema instanceof z.ZodNullable || schema instanceof z.ZodOptional || schema instanceof z.ZodDefault) {
    const known = knownPart(schema.unwrap(), value);
    if (known !== UNKNOWN) return known;
    return schema instanceof z.ZodNullable ? null : undefined;
  }
  if (schema instanceof z.ZodEnum && typeof value === 'string')
    return schema.options.includes(value) ? value : (nearestValues.get(schema) ?? UNKNOWN);
  if (typeof value !== 'object' || value === null) return value;
  if (schema instanceof z.ZodArray && Array.isArray(value))
    return value.map((item) => knownPart(schema.element, item)).filter((item) => item !== UNKNOWN);
  if (schema instanceof z.ZodRecord) {
    const { keyType, valueType } = schema;
    const entries = Object.entries(value).map(([key, item]) => [knownPart(keyType, key), knownPart(valueType, item)]);
    return Object.fromEntries(entries.filter((entry) => !entry.includes(UNKNOWN)));
  }
  return schema instanceof z.ZodObject ? knownFields(schema, value) : value;
}

/**
 * Parses an answer of a server that may be newer than this client. A value outside a field's known ones becomes the
 * nearest, or is left out where it can be, or else becomes the first. Any other fault throws.
 */
export function readAnswer<Answer>(schema: z.ZodType<Answer>, content: unknown): Answer {
  return schema.safeParse(content).data ?? schema.parse(knownPart(schema, content));
}

/** Nothing when the answer is not Earmark's, such as a proxy's error. */
export function readRefusal(content: unknown): z.infer<typeof refusalSchema> | undefined {
  return refusalSchema.safeParse(knownPart(refusalSchema, content)).data;
}
