// The screens of reminders and repeating invoices. routeTable.js describes an entry.
import {onDemand} from '../onDemand';

export default [
  {
    name: 'Remind',
    path: 'remind',
    title: 'Remind',
    component: onDemand(
      () => import('~screens/chasing/RemindPage'),
      'RemindPage',
    ),
    needs: 'billing',
    writes: true,
  },
  {
    name: 'Automatic',
    path: 'going-next',
    title: 'What will go next',
    component: onDemand(
      () => import('~screens/chasing/AutomaticPage'),
      'AutomaticPage',
    ),
    needs: 'billing',
  },
  {
    name: 'RepeatEditor',
    path: 'jobs/:jobId/repeating-invoice/:id?',
    title: 'Repeating invoice',
    component: onDemand(
      () => import('~screens/repeats/RepeatEditor'),
      'RepeatEditor',
    ),
    needs: 'billing',
    writes: true,
  },
];
