// `GET /openapi.json`, made from each route's `config`: its summary, its `answer`,
// and the same yup schemas (`body`, `query`) that check its input.
import swagger from '@fastify/swagger';

const toJsonSchema = ({type, fields, innerType, meta}) => {
  if (type === 'array') {
    return {type, items: toJsonSchema(innerType)};
  }
  if (type !== 'object') {
    const {since, ...described} = meta ?? {};
    return described;
  }
  const names = Object.keys(fields);
  return {
    type,
    properties: Object.fromEntries(
      names.map(name => [name, toJsonSchema(fields[name])]),
    ),
    required: names.filter(name => !fields[name].optional),
  };
};

const ERROR = {
  description: 'A refusal',
  type: 'object',
  required: ['code', 'message'],
  properties: {
    code: {type: 'string'},
    message: {type: 'string'},
    fields: {type: 'object', additionalProperties: {type: 'string'}},
  },
};

const transform = ({url, route}) => {
  const {
    summary,
    body,
    query,
    access,
    answer = {type: 'object'},
    status = 200,
  } = route.config ?? {};
  const schema = {
    hide: !summary,
    summary,
    tags: [url.split('/')[1]],
    security: access === 'public' ? [] : [{bearer: []}],
    ...(body && {body: toJsonSchema(body.describe())}),
    ...(query && {querystring: toJsonSchema(query.describe())}),
    response: {
      [status]: {
        description: 'Done',
        ...(status === 204 ? {type: 'null'} : answer),
      },
      default: ERROR,
    },
  };
  return {url, schema};
};

export const describeRoutes = async app => {
  await app.register(swagger, {
    openapi: {
      info: {title: 'Contractor Field Service Manager', version: '1'},
      components: {securitySchemes: {bearer: {type: 'http', scheme: 'bearer'}}},
    },
    transform,
  });
  app.get(
    '/openapi.json',
    {config: {access: 'public', summary: 'This description'}},
    async () => app.swagger(),
  );
};
