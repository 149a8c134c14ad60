// An amount's share, rounded half up to the cent or to the whole unit.
import Big from 'big.js';
import {toAmount} from '../money/money.js';

// Dividing only as far as the last place rounds once, and is several times faster.
const roundingTo = places =>
  Object.assign(Big(), {DP: places, RM: Big.roundHalfUp});
const [Units, Cents] = [0, 2].map(roundingTo);

export const shareOf = (amount, part, whole, {isWhole} = {}) =>
  toAmount((isWhole ? Units : Cents)(amount).times(part).div(whole));
