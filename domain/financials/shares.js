// An amount's share, rounded half up to the cent.
import Big from 'big.js';
import {toAmount} from '../money/money.js';

// Dividing only as far as the cent rounds once, and is several times faster.
const Cents = Big();
Cents.DP = 2;
Cents.RM = Big.roundHalfUp;

export const shareOf = (amount, part, whole) =>
  toAmount(Cents(amount).times(part).div(whole));
