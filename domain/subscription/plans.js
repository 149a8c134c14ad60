// The plans on sale. The prices are samples: a real store gives its own.
import {multiply, subtract} from '../money/money.js';

export const PLANS = {
  solo: {name: 'Solo', seats: 1, prices: {monthly: '19.00', yearly: '190.00'}},
  crew: {name: 'Crew', seats: 6, prices: {monthly: '59.00', yearly: '590.00'}},
  unlimited: {
    name: 'Unlimited',
    seats: Infinity,
    prices: {monthly: '119.00', yearly: '1190.00'},
  },
};

export const PRICE_CURRENCY = 'USD';

export const PLAN_PERIODS = {
  monthly: {name: 'Monthly', unit: 'month'},
  yearly: {name: 'Yearly', unit: 'year'},
};

export const STORE_NAMES = {apple: 'the App Store', google: 'Google Play'};

// Both stores sell the same six products.
export const productIdOf = (plan, period) => `${plan}_${period}`;

export const PRODUCTS = new Map(
  Object.keys(PLANS).flatMap(plan =>
    Object.keys(PLAN_PERIODS).map(period => [
      productIdOf(plan, period),
      {plan, period},
    ]),
  ),
);

export const yearlySavingOf = ({monthly, yearly}) =>
  subtract(multiply(monthly, 12), yearly);
