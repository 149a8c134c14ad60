// The health check, and the browser build under /app/.
import fs from 'node:fs';
import path from 'node:path';
import helmet from '@fastify/helmet';
import serveStatic from '@fastify/static';
import {sql} from 'kysely';
import {Refusal} from '../../domain/refusals.js';
import {STRICT_TRANSPORT_SECONDS} from './headers.js';

const PUBLIC = {access: 'public'};

export const siteRoutes = async (app, {db, settings}) => {
  const {appDir} = settings;
  await app.register(helmet, {
    strictTransportSecurity: {
      maxAge: STRICT_TRANSPORT_SECONDS,
      includeSubDomains: false,
    },
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        // The HEIC converter starts its worker from a blob.
        workerSrc: ["'self'", 'blob:'],
        upgradeInsecureRequests: null,
      },
    },
  });
  await app.register(serveStatic, {
    root: appDir,
    serve: false,
    suppressWarning: true,
  });

  app.get(
    '/health',
    {config: {...PUBLIC, summary: 'Answers 200 when the database does'}},
    async () => {
      await sql`select 1`.execute(db).catch(() => {
        throw new Refusal('unavailable', 'The database is not answering.');
      });
      return {status: 'ok'};
    },
  );

  for (const url of ['/', '/app']) {
    app.get(url, {config: PUBLIC}, (_request, reply) =>
      reply.redirect('/app/'),
    );
  }

  app.get('/app/*', {config: PUBLIC}, (request, reply) => {
    if (!fs.existsSync(path.join(appDir, 'index.html'))) {
      throw new Refusal('not_found', 'The app is not built. Run npm start.');
    }
    const file = request.params['*'];
    // An address with no extension is one of the app's screens.
    if (!path.extname(file)) {
      return reply.sendFile('index.html');
    }
    const named = file.startsWith('assets/');
    return reply.sendFile(file, named ? {maxAge: '1y', immutable: true} : {});
  });
};
