import { DAY, HOUR, shiftInstant } from '@office/core/common';
import fc from 'fast-check';

const ID = /^[\da-f]{8}-[\da-f-]{27}$/;
const cursorOf = (key) => Buffer.from(JSON.stringify(key)).toString('base64url');
const NIL = '00000000-0000-0000-0000-000000000000';

const AWKWARD_TEXT = [
  '年会',
  '🎉',
  '%_\\',
  `'"; --`,
  '<b>[a](b)',
  `<@${NIL}>`,
  'İß\u0301',
  '\u0301',
];
const BROKEN_VALUES = [
  ...[null, true, [], [null], [[]], {}, { toString: 1 }, -1, 0, 0.5, 2 ** 31, 1e308],
  ...['', ' ', '\0', 'a\0', '\ud800', '__proto__', 'NaN', 'a'.repeat(10_001), NIL],
  ...['0000-01-01', '2027-02-30', '9999-12-31T23:59:59Z', '2027-03-01T24:00:00Z', '+01:00'],
  ...[['\0', NIL], ['2027-03-01', NIL], [1e30, NIL], [1e30], 1e30, []].map(cursorOf),
];
const ZONES = ['UTC', 'Europe/Berlin', 'Pacific/Kiritimati', 'America/Los_Angeles'];

const mostly = (usual, ...rare) => fc.oneof({ arbitrary: usual, weight: 7 * rare.length }, ...rare);

/** The ids seen in replies, by the name of their collection, so that requests can name real things. */
export class KnownIds {
  /** For each collection, its ids in the order seen, each with the id of the thing that held it. */
  #collections = new Map();
  #spared;

  constructor(spared) {
    this.#spared = spared;
  }

  learn(collection, value, holder?) {
    if (typeof value !== 'object' || value === null) return;
    if (ID.test(value.id) && !this.#spared.includes(value.id)) {
      const known = this.#collections.get(collection) ?? new Map();
      this.#collections.set(collection, known.set(value.id, holder ?? known.get(value.id)));
    }
    for (const [key, inner] of Object.entries(value)) {
      const isList = key === 'items' || Array.isArray(value);
      this.learn(isList ? collection : key, inner, value.id ?? holder);
    }
  }

  /** Mostly of the first collection that a hint names: `beforeTaskId` names `tasks`. */
  arbitrary(hints, holder?) {
    const collections = [...this.#collections].sort(([a], [b]) => b.length - a.length);
    const strays = fc.constantFrom(NIL, ...collections.map(([, [[first]]]) => first));
    const [named] = hints.flatMap((hint) =>
      collections.filter(([name]) => hint.toLowerCase().includes(name.replace(/s$/, ''))),
    );
    if (!named) return strays;
    const all = [...named[1].keys()];
    const held = all.filter((id) => holder && named[1].get(id) === holder);
    // The newest are the callers' own, which they may change.
    const likely = held.length > 0 ? held : all.slice(-3);
    return mostly(fc.oneof(fc.constantFrom(...likely), fc.constantFrom(...all)), strays);
  }
}

function instants(name, now) {
  const earliest = /^(end|to)/.test(name) ? 5 * DAY : -DAY;
  return mostly(
    fc
      .integer({ min: 0, max: 23 })
      .map((step) => shiftInstant(now.slice(0, 10), earliest + step * 6 * HOUR)),
    fc.constantFrom('1900-01-01T00:00:00+14:00', '2999-12-31T23:59:59.999999-12:00'),
  );
}

function strings({ format, pattern, minLength = 0, maxLength = 40 }, name, world) {
  if (format === 'uuid' || name.endsWith('Ids')) {
    return fc.oneof(...['members', world.path].map((hint) => world.ids.arbitrary([name, hint])));
  }
  if (format === 'date-time') return instants(name, world.now);
  if (format === 'date') return instants(name, world.now).map((instant) => instant.slice(0, 10));
  if (format === 'email') return fc.uuid().map((id) => `${id}@acme.test`);
  if (name === 'timeZone') return fc.constantFrom(...ZONES);
  if (pattern) return fc.stringMatching(new RegExp(pattern));
  return mostly(
    fc.string({ unit: 'grapheme', minLength, maxLength: Math.min(maxLength, 12) }),
    fc.constantFrom(...AWKWARD_TEXT),
    // The second of these grows eighteen times longer when it is folded for search.
    fc.constantFrom('🎉', 'ﷺ').map((character) => character.repeat(maxLength)),
  );
}

/** Mostly few, since each optional field is one more reason for a refusal. */
const someOf = (names) =>
  mostly(fc.subarray(names, { maxLength: Math.ceil(names.length / 5) }), fc.subarray(names));

function valuesOf(schema, name, world) {
  const { type, minimum: min = 0, maximum: max = 100, properties = {}, required = [] } = schema;
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) return fc.oneof(...alternatives.map((each) => valuesOf(each, name, world)));
  if (Array.isArray(type)) {
    return fc.oneof(...type.map((each) => valuesOf({ ...schema, type: each }, name, world)));
  }
  if ('const' in schema) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);

  switch (type) {
    case 'object': {
      const fields = Object.keys(properties).map((key) => [
        key,
        valuesOf(properties[key], key, world),
      ]);
      return fc
        .tuple(fc.record(Object.fromEntries(fields)), someOf(Object.keys(properties)))
        .map(([all, some]) =>
          Object.fromEntries([...required, ...some].map((key) => [key, all[key]])),
        );
    }
    case 'array':
      return fc.array(valuesOf(schema.items, name, world), { maxLength: 3 });
    case 'string':
      return name === 'id'
        ? mostly(fc.uuid(), strings(schema, name, world))
        : strings(schema, name, world);
    case 'integer':
    case 'number':
      return mostly(fc.integer({ min, max: Math.min(max, min + 4) }), fc.constant(max));
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      throw new Error(`The document gives ${name} of ${world.path} no type`);
  }
}

function schemaOfQuery(parameters) {
  const query = parameters.filter((parameter) => parameter.in === 'query');
  return {
    type: 'object',
    properties: Object.fromEntries(query.map(({ name, schema }) => [name, schema])),
    required: query.filter(({ required }) => required).map(({ name }) => name),
  };
}

/** A third of the values have one field replaced by something that breaks its rules. */
function sometimesBroken(schema, world) {
  const valid = valuesOf(schema, '', world);
  const fields = Object.keys(schema.properties ?? {});
  if (fields.length === 0) return valid;
  const broken = fc
    .tuple(valid, fc.constantFrom(...fields), fc.constantFrom(...BROKEN_VALUES))
    .map(([value, field, wrong]) => ({ ...value, [field]: wrong }));
  return fc.oneof(valid, valid, broken);
}

function pathsOf(path, ids, holder?) {
  const [, collection, parameter] = /([\w-]+)\/(\{\w+\})/.exec(path) ?? [];
  if (!parameter) return fc.constant(path);
  return ids
    .arbitrary([parameter, collection], holder)
    .chain((id) => pathsOf(path.replace(parameter, id), ids, id));
}

/** `{url, body}` for one operation of the OpenAPI document. `world` is `{path, ids, now}`. */
export function requestsFor({ parameters, requestBody }, world) {
  const body =
    requestBody && (requestBody.content['application/json']?.schema ?? { type: 'string' });
  return fc
    .tuple(
      pathsOf(world.path, world.ids),
      sometimesBroken(schemaOfQuery(parameters), world),
      body ? sometimesBroken(body, world) : fc.constant(undefined),
    )
    .map(([path, query, sent]) => {
      const pairs = Object.entries(query).flatMap(([name, value]) =>
        [value]
          .flat()
          .map((each) => [name, typeof each === 'string' ? each : JSON.stringify(each)]),
      );
      return { url: `${path}?${new URLSearchParams(pairs)}`, body: sent };
    });
}
