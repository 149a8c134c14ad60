// Requests made from a route's OpenAPI description: sound ones, with odd values
// put in a place or two, so that they get past the first check.
import fc from 'fast-check';

const nested = depth => (depth ? [nested(depth - 1)] : []);

const ODD_TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', '🔧'.repeat(99), '\u202eabc', 'İ', '٣'],
  ...['a\r\nBcc: b', "'; --", '%', '\\', '${path}', '=1+1', '<b>', '..', '_'],
  ...['__proto__', 'constructor', 'toString', 'null', 'true', 'a_b', 'a_\0'],
  ...['NaN', 'Infinity', '1e999', '1e-7', '-0', '0x10', '1,250', '.', '-'],
  ...['0.00001', '9999999999.99', '-9999999999.99', '9'.repeat(40)],
  ...['2025-02-30', '0000-01-01', '1970-01-01', '2199-12-31', '9999-12-31'],
  ...['1970-01-01T00:00:00+14:00', '2199-12-31T23:59:59Z', '2025-03-09T24:00Z'],
  ...['9999-12-31T23:59:59-23:59', '+275760-09-13T00:00:00Z'],
  ...['00000000-0000-0000-0000-000000000000', 'XXX', 'x'.repeat(5000)],
];

const ODD_OTHERS = [
  ...[
    undefined,
    null,
    true,
    false,
    0,
    -1,
    0.1 + 0.2,
    1e-9,
    2 ** 31,
    1e21,
    1e308,
  ],
  ...[[], [null], [[]], ['a', 'a'], [{}], {}, {from: 'a'}, {length: 1e9}],
  ...[{toString: 1, valueOf: 1}, {constructor: {prototype: 1}}, nested(200)],
  JSON.parse('{"__proto__": {"role": "owner"}}'),
];

const odd = fc.oneof(
  {weight: 5, arbitrary: fc.constantFrom(...ODD_TEXTS)},
  {weight: 4, arbitrary: fc.constantFrom(...ODD_OTHERS)},
  fc.string({unit: 'binary'}),
  fc.jsonValue({maxDepth: 2}),
);

const oddHeader = fc.constantFrom(
  '',
  '0',
  'ÿ',
  'a, b',
  'text/xml',
  'multipart/form-data',
  'Bearer',
  'br;q=x',
  'x'.repeat(3000),
);

const HEADER_NAMES = [
  'authorization',
  'content-type',
  'content-encoding',
  'accept-encoding',
  'idempotency-key',
  'member-id',
  'x-forwarded-for',
];

const SOUND_BY_SORT = {
  date: '2025-03-10',
  boolean: false,
  integer: 1,
  number: 1,
};

// `known` has good values by field name. An optional field with none is left out.
const soundValue = (schema, name, known, required) => {
  if (name in known) {
    return known[name];
  }
  if (schema.properties) {
    return Object.fromEntries(
      Object.entries(schema.properties).map(([field, inner]) => [
        field,
        soundValue(inner, field, known, schema.required?.includes(field)),
      ]),
    );
  }
  return schema.items
    ? [soundValue(schema.items, 'item', known, true)]
    : (schema.enum?.[0] ??
        SOUND_BY_SORT[schema.format ?? schema.type] ??
        (required ? '1' : undefined));
};

const placesIn = (value, place) => [
  place,
  ...Object.entries(typeof value === 'object' ? value : {}).flatMap(
    ([key, inner]) => placesIn(inner, [...place, key]),
  ),
];

const withValueAt = (whole, [[key, ...rest], value]) =>
  key === undefined
    ? value
    : Object.assign(Array.isArray(whole) ? [...whole] : {...whole}, {
        [key]: withValueAt(whole?.[key], [rest, value]),
      });

const inUrl = value =>
  encodeURIComponent(
    typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value),
  );

// Gives `{url, payload, headers}`, about `runs` for each place that takes a value.
export const oddRequests = (
  path,
  {parameters = [], requestBody},
  {id, ...known},
  {runs, seed},
) => {
  const bodySchema = requestBody?.content['application/json'].schema;
  const sound = {
    id,
    query: Object.fromEntries(
      parameters
        .filter(parameter => parameter.in === 'query')
        .map(({name, schema}) => [name, soundValue(schema, name, known)]),
    ),
    body: bodySchema && soundValue(bodySchema, 'whole', known),
  };
  const places = [
    ['id'],
    ...placesIn(sound.query, ['query']).slice(1),
    ...placesIn(sound.body, ['body']),
  ];
  const change = fc.oneof(
    {weight: 9, arbitrary: fc.tuple(fc.constantFrom(...places), odd)},
    fc.tuple(
      fc.constantFrom(...HEADER_NAMES.map(name => ['headers', name])),
      oddHeader,
    ),
  );
  const changes = fc.sample(
    fc.noBias(fc.array(change, {minLength: 1, maxLength: 2})),
    {
      numRuns: runs * places.length,
      seed,
    },
  );
  return [[], ...changes].map(some => {
    const request = some.reduce(withValueAt, sound);
    const query = Object.entries(request.query).flatMap(([name, values = []]) =>
      [values].flat().map(value => `${name}=${inUrl(value)}`),
    );
    return {
      url: `${path.replace('{id}', inUrl(request.id))}?${query.join('&')}`,
      payload: JSON.stringify(request.body),
      headers: request.headers,
    };
  });
};
