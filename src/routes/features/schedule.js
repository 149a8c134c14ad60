// The screens of the schedule feature. routeTable.js describes an entry.
import {onDemand} from '../onDemand';

export default [
  {
    name: 'Schedule',
    path: 'schedule',
    kind: 'tab',
    title: 'Schedule',
    component: onDemand(
      () => import('~screens/schedule/SchedulePage'),
      'SchedulePage',
    ),
  },
  {
    name: 'VisitForm',
    path: 'visit-form/:id?',
    title: 'Visit',
    component: onDemand(
      () => import('~screens/schedule/VisitForm'),
      'VisitForm',
    ),
    needs: 'runJobs',
    writes: true,
  },
];
