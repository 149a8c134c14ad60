// The job's tabs, in order. A tab's component gets `{job}`, and owns its
// scrolling body and its footer. `needs` is the ability that shows it.
import {JobCostsTab} from '~screens/expenses/Costs';
import {JobVisits} from '~screens/schedule/JobVisits';
import {JobBillingTab} from '../billing/JobBillingTab';
import {JobDocumentsTab} from '../documents/DocumentBrowser';
import {JobTimeTab} from '../time/JobTimeTab';
import {JobOverview} from './JobOverview';

export const jobTabs = [
  {value: 'overview', label: 'Overview', component: JobOverview},
  {value: 'schedule', label: 'Schedule', component: JobVisits},
  {value: 'time', label: 'Time', component: JobTimeTab},
  {value: 'documents', label: 'Documents', component: JobDocumentsTab},
  {value: 'costs', label: 'Costs', component: JobCostsTab},
  {
    value: 'billing',
    label: 'Billing',
    component: JobBillingTab,
    needs: 'billing',
  },
];
