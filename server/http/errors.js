// Turns whatever went wrong into `{code, message, fields}`.
import {detailsOf, Refusal} from '../../domain/refusals.js';
import {isOutage} from './outages.js';

const OUTAGE_RETRY_SECONDS = 5;

export const asRefusal = (error, request, log) => {
  if (error instanceof Refusal) {
    return error;
  }
  if (error.statusCode === 413) {
    return new Refusal('too_large');
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new Refusal(
      'invalid',
      `The request could not be read: ${error.message}`,
    );
  }
  // The route's pattern, never its address, which may hold a link's token.
  const route = `${request.method} ${request.routeOptions?.url}`;
  if (isOutage(error)) {
    log.error(
      `${route}: the disk or the database is unavailable (${error.message || error.code})`,
    );
    return new Refusal('unavailable', null, {retryAfter: OUTAGE_RETRY_SECONDS});
  }
  log.error(`${route}: ${error.stack}`);
  return new Refusal('server_error');
};

export const bodyOfRefusal = refusal => ({
  code: refusal.code,
  message: refusal.message,
  ...detailsOf(refusal),
});

export const answerError = server => (error, request, reply) => {
  // A request whose sender hung up can outlive the database.
  if (server.hasStopped) {
    reply.code(503).send();
    return;
  }
  const refusal = asRefusal(error, request, server.log);
  if (refusal.retryAfter) {
    reply.header('Retry-After', refusal.retryAfter);
  }
  reply.code(refusal.status).send(bodyOfRefusal(refusal));
};

export const answerUnknownRoute = () => {
  throw new Refusal('not_found', 'There is nothing at this address.');
};
