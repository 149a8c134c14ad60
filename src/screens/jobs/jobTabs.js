// The job's tabs, in order. A tab's component gets `{job}`, and owns its
// scrolling body and its footer. `needs` is the ability that shows it.
import {JobBillingTab} from '../billing/JobBillingTab';
import {JobOverview} from './JobOverview';

export const jobTabs = [
  {value: 'overview', label: 'Overview', component: JobOverview},

  // schedule

  // time

  // documents

  // costs

  {
    value: 'billing',
    label: 'Billing',
    component: JobBillingTab,
    needs: 'billing',
  },
];
