// Security headers for the API. They are constants, so that they cost a request
// next to nothing. The app's pages get theirs in site.js.

export const STRICT_TRANSPORT_SECONDS = 365 * 24 * 60 * 60;

export const API_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
  'strict-transport-security': `max-age=${STRICT_TRANSPORT_SECONDS}`,
  'x-content-type-options': 'nosniff',
};

export const addApiHeaders = (request, reply, done) => {
  if (!request.url.startsWith('/app/')) {
    reply.headers(API_HEADERS);
  }
  done();
};
