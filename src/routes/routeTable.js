// Every screen, gathered from a file a feature. An entry has:
//   name, component  the route's name and what it draws, which is `onDemand` unless
//                    it is needed before the dashboard shows
//   path             its link, such as 'jobs/:id'
//   kind             'tab' (beside the tab bar), 'screen' (above it; the default),
//                    or 'worker' (invisible, mounted while signed in)
//   title            the browser tab's title
//   needs            the ability that opens it
//   writes           true when it cannot be used while the business is read-only
//   stages           the account stages that have it (['ready'] by default), or 'any'.
//                    A stage opens on the first entry that lists it
//   options          extra React Navigation options
import account from './features/account';
import billing from './features/billing';
import chasing from './features/chasing';
import customers from './features/customers';
import dashboard from './features/dashboard';
import documents from './features/documents';
import expenses from './features/expenses';
import imports from './features/imports';
import jobs from './features/jobs';
import payments from './features/payments';
import quotes from './features/quotes';
import reports from './features/reports';
import schedule from './features/schedule';
import settings from './features/settings';
import subscription from './features/subscription';
import sync from './features/sync';
import team from './features/team';
import time from './features/time';
import work from './features/work';

const entries = [
  account,
  billing,
  payments,
  quotes,
  chasing,
  customers,
  dashboard,
  documents,
  expenses,
  imports,
  jobs,
  reports,
  schedule,
  settings,
  subscription,
  sync,
  team,
  time,
  work,
]
  .flat()
  .map(entry => ({kind: 'screen', stages: ['ready'], ...entry}));

export const tabRoutes = entries.filter(({kind}) => kind === 'tab');
export const workerRoutes = entries.filter(({kind}) => kind === 'worker');
export const stackRoutes = entries.filter(
  ({kind}) => kind !== 'tab' && kind !== 'worker',
);

export const findRoute = name => entries.find(entry => entry.name === name);

export const stackRoutesAt = stage => [
  ...stackRoutes.filter(
    ({stages}) => stages !== 'any' && stages.includes(stage),
  ),
  ...stackRoutes.filter(({stages}) => stages === 'any'),
];
