// Limits on what one network address may try without signing in.
import ipaddr from 'ipaddr.js';
import {RATES} from '../../domain/limits.js';
import {refundThrottle, throttle} from '../accounts/throttle.js';

const RATE_BY_ROUTE = {
  '/auth/signin': 'wrongPasswordsFromNetwork',
  '/auth/signup': 'accountMailsFromNetwork',
  '/auth/resend': 'accountMailsFromNetwork',
  '/auth/forgot': 'accountMailsFromNetwork',
};

// Nothing for this computer: that is the operator, or a proxy that stands for everyone.
export const networkOf = ({ip = ''}) => {
  // Some proxies add the caller's port.
  const text = ip.replace(/^([\d.]+):\d+$|^\[(.+)\](?::\d+)?$/, '$1$2');
  if (!ipaddr.isValid(text)) {
    return 'unknown';
  }
  const address = ipaddr.process(text);
  if (address.range() === 'loopback') {
    return null;
  }
  // One subscriber holds a whole /64.
  return address.parts?.slice(0, 4).join(':') ?? address.toString();
};

export const limitByNetwork =
  ({db, clock}) =>
  route => {
    const rate = RATE_BY_ROUTE[route.url];
    if (!rate) {
      return;
    }
    const {handler} = route;
    route.handler = async (request, reply) => {
      // "Check your email" asks again and again, and gives no address.
      const network = request.body?.email && networkOf(request);
      if (!network) {
        return handler(request, reply);
      }
      const key = `${rate} ${network}`;
      // Counted first and given back after, so that guesses sent at once all count.
      await throttle(db, clock.now(), key, RATES[rate]);
      let counts = route.url !== '/auth/signin';
      try {
        return await handler(request, reply);
      } catch (error) {
        counts = error.code === 'bad_credentials';
        throw error;
      } finally {
        if (!counts) {
          await refundThrottle(db, key);
        }
      }
    };
  };
