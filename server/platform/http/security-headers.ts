import { IncomingMessage, type OutgoingHttpHeaders, ServerResponse } from 'node:http';
import { Socket } from 'node:net';
import helmet, { type HelmetOptions } from 'helmet';

/** Helmet's headers are the same on every reply, so they are worked out once. */
function headersOf(options: HelmetOptions): OutgoingHttpHeaders {
  const sample = new ServerResponse(new IncomingMessage(new Socket()));
  helmet(options)(sample.req, sample, () => undefined);
  return { ...sample.getHeaders() };
}

/** For pages, the web app, media and whatever else a browser may show. */
export const PAGE_HEADERS = headersOf({
  contentSecurityPolicy: {
    directives: {
      // Photos and clips are previewed from memory before they are uploaded.
      'img-src': ["'self'", 'data:', 'blob:'],
      'media-src': ["'self'", 'data:', 'blob:'],
      'connect-src': ["'self'", 'data:', 'blob:'],
      'font-src': ["'self'"],
      'style-src': ["'self'", "'unsafe-inline'"],
      // The demo is opened over plain HTTP on a local network.
      'upgrade-insecure-requests': null,
    },
  },
});

/** The reply to a call is data, in which nothing may run or load, so the headers that govern a page are left out. */
export const DATA_HEADERS = {
  'content-security-policy': "default-src 'none';frame-ancestors 'none'",
  'cross-origin-resource-policy': PAGE_HEADERS['cross-origin-resource-policy'],
  'strict-transport-security': PAGE_HEADERS['strict-transport-security'],
  'x-content-type-options': PAGE_HEADERS['x-content-type-options'],
};
