// The Fastify app: what every request goes through, and the list of features.
import compress from '@fastify/compress';
import Fastify from 'fastify';
import {MINUTE_MS} from '../../domain/calendar/calendar.js';
import {LIMITS} from '../../domain/limits.js';
import {accountRoutes} from '../accounts/routes.js';
import {businessRoutes} from '../business/routes.js';
import {changeRoutes} from '../changes/routes.js';
import {exportRoutes} from '../exports/routes.js';
import {fileRoutes} from '../files/routes.js';
import {startHousekeeping} from '../housekeeping.js';
import {importRoutes} from '../imports/routes.js';
import {invoiceRoutes} from '../invoices/routes.js';
import {jobReportRoutes} from '../jobReports/routes.js';
import {fontRoutes} from '../paper/fontRoutes.js';
import {quoteRoutes} from '../quotes/routes.js';
import {readRoutes} from '../records/readRoutes.js';
import {writeRoutes} from '../records/writeRoutes.js';
import {reportRoutes} from '../reports/routes.js';
import {statementRoutes} from '../statements/routes.js';
import {subscriptionRoutes} from '../subscription/routes.js';
import {teamRoutes} from '../team/routes.js';
import {authenticate} from './caller.js';
import {readCertificate} from './certificate.js';
import {answerError, answerUnknownRoute} from './errors.js';
import {addApiHeaders, API_HEADERS} from './headers.js';
import {limitByNetwork} from './networkRates.js';
import {describeRoutes} from './openapi.js';
import {siteRoutes} from './site.js';

const FEATURES = [
  siteRoutes,
  accountRoutes,
  businessRoutes,
  teamRoutes,
  subscriptionRoutes,
  readRoutes,
  writeRoutes,
  changeRoutes,
  invoiceRoutes,
  jobReportRoutes,
  statementRoutes,
  fontRoutes,
  quoteRoutes,
  reportRoutes,
  exportRoutes,
  fileRoutes,
  importRoutes,
  startHousekeeping,
];

// Clients name all sorts of types when they send no body. Any body is read as JSON.
const readBodiesAsJson = app => {
  const parse = app.getDefaultJsonParser('remove', 'ignore');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', {parseAs: 'string'}, (request, body, done) =>
    body ? parse(request, body, done) : done(null),
  );
};

export const buildApp = async server => {
  const {certificate, trustProxy} = server.settings;
  const onError = answerError(server);
  const app = Fastify({
    bodyLimit: LIMITS.bodyBytes,
    https: certificate && readCertificate(certificate),
    trustProxy,
    // Longer than the feed's longest wait.
    connectionTimeout: 2 * MINUTE_MS,
    frameworkErrors: (error, request, reply) =>
      onError(error, request, reply.headers(API_HEADERS)),
    return503OnClosing: false,
  });
  readBodiesAsJson(app);
  app.setErrorHandler(onError);
  app.setNotFoundHandler(answerUnknownRoute);
  app.decorateRequest('caller', null);
  app.addHook('onRoute', limitByNetwork(server));
  app.addHook('onRequest', addApiHeaders);
  app.addHook('onRequest', authenticate(server));
  // Only routes that call `reply.compress` are compressed.
  await app.register(compress, {global: false, encodings: ['gzip']});
  await describeRoutes(app);
  for (const feature of FEATURES) {
    await app.register(async scope => feature(scope, server));
  }
  return app;
};
