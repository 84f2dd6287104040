import swagger from '@fastify/swagger';
import { convertSchema } from '@sodaru/yup-to-json-schema';

const UPLOAD_SCHEMA = {
  consumes: ['multipart/form-data'],
  body: { type: 'object', properties: { file: { type: 'string', format: 'binary' } } },
};

export async function registerOpenApi(http) {
  await http.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Intray', version: '1.0.0' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ url, route }) => ({ url, schema: describeRoute(route.config?.definition) }),
  });
  http.get('/openapi.json', () => http.swagger());
}

function describeRoute(route) {
  if (!route) return { hide: true };
  return {
    summary: route.summary,
    tags: [route.url.split('/')[1]],
    security: route.access === 'public' ? [] : [{ session: [] }],
    ...(route.query && { querystring: convertSchema(route.query) }),
    ...(route.body && { body: convertSchema(route.body) }),
    ...(route.isUpload && UPLOAD_SCHEMA),
  };
}
