import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import * as contract from '.';

const { articleWithTextSchema, entitlementSchema, readAnswer, readRefusal, voiceListSchema, voiceSchema } = contract;

const NEW = 'from-a-newer-server';
const examples = {
  uuid: '7c9e6679-7425-40de-944b-e07fc1f90ae7',
  date: '2027-01-09',
  'date-time': '2027-01-09T08:00:00Z',
  string: 'text',
  integer: 1,
  number: 1,
  boolean: true,
};

/** A value with every field of a JSON Schema filled in. `choose` picks the value of each enum. */
function exampleOf(json, choose: (options: string[], path: string) => string, path = '') {
  if (json.enum) return choose(json.enum, path);
  if (json.anyOf ?? json.oneOf) return exampleOf((json.anyOf ?? json.oneOf)[0], choose, path);
  if (json.items) return [exampleOf(json.items, choose, path)];
  if (json.propertyNames)
    return { [exampleOf(json.propertyNames, choose, path)]: exampleOf(json.additionalProperties, choose, `${path}.*`) };
  if (!json.properties) return examples[(json.format ?? [json.type].flat()[0]) as keyof typeof examples];
  const fields = Object.entries(json.properties);
  return Object.fromEntries(fields.map(([name, field]) => [name, exampleOf(field, choose, `${path}.${name}`)]));
}

const example = (schema: z.ZodType, newAt?: string) =>
  exampleOf(z.toJSONSchema(schema), (options, path) => (path === newAt ? NEW : String(options.at(-1))));

const enumFields = Object.entries(contract).flatMap(([name, schema]) => {
  if (!(schema instanceof z.ZodObject)) return [];
  const fields: { field: string; schema: z.ZodType; path: string }[] = [];
  exampleOf(z.toJSONSchema(schema), (_options, path) => String(fields.push({ field: name + path, schema, path })));
  return fields;
});

function without(value, [name = '', ...rest]: string[]): unknown {
  if (Array.isArray(value)) return value.map((item) => without(item, [name, ...rest]));
  return { ...value, [name]: rest.length > 0 ? without(value[name], rest) : undefined };
}

describe('an answer from a newer server', () => {
  const ordinaryFields = enumFields.filter(({ field }) => !/\.language$|obstacle\w*\.kind$/.test(field));

  it.each(ordinaryFields)(
    'keeps all but an unknown $field, which the server itself may not send',
    ({ schema, path }) => {
      const names = path.split('.').slice(1);
      const answer = example(schema, path);
      expect(without(readAnswer(schema, answer), names)).toEqual(without(answer, names));
      expect(schema.safeParse(answer).success).toBe(false);
    },
  );

  it('gives an article that can still be read and played', () => {
    const blocks = [{ kind: NEW, text: 'Tides', bold: [], omittedAfter: [NEW, 'table'] }];
    const answer = { ...example(articleWithTextSchema), state: NEW, errorCode: NEW, obstacle: { kind: NEW }, blocks };
    expect(readAnswer(articleWithTextSchema, { ...answer, [NEW]: {} })).toEqual({
      ...answer,
      state: 'synthesizing',
      errorCode: 'SERVER_ERROR',
      obstacle: null,
      blocks: [{ kind: 'paragraph', text: 'Tides', bold: [], omittedAfter: ['table'] }],
    });
  });

  it('keeps a subscriber to a new plan subscribed, with its limits', () => {
    const news = { tier: NEW, status: NEW, payment: NEW, monthlyMinutes: 2000, prices: { plus: '$9', [NEW]: '$15' } };
    const { tier, status, payment, monthlyMinutes, prices } = readAnswer(entitlementSchema, {
      ...example(entitlementSchema),
      ...news,
    });
    expect([tier, status, payment, monthlyMinutes, prices]).toEqual(['premium', 'active', null, 2000, { plus: '$9' }]);
  });

  it('leaves out the voices of a new language, and does not list them under another', () => {
    const voice = example(voiceSchema);
    const answer = { ...example(voiceListSchema), voices: [{ ...voice, language: NEW }, voice] };
    expect(readAnswer(voiceListSchema, answer).voices).toEqual([voice]);
  });

  it('keeps the sentence of a refusal with a new code', () => {
    expect(readRefusal({ code: NEW, message: 'Not today' })).toEqual({ code: 'SERVER_ERROR', message: 'Not today' });
  });
});

it.each([undefined, null, 'Bad gateway', { code: 502, message: 'Bad gateway' }, { voices: [{ id: 7 }] }])(
  'the malformed answer %j is not taken for a newer one',
  (content) => {
    expect(() => readAnswer(voiceListSchema, content)).toThrow(z.ZodError);
    expect(readRefusal(content)).toBeUndefined();
  },
);
