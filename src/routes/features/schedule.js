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
    name: 'TimeOff',
    path: 'time-off',
    title: 'Time off',
    component: onDemand(
      () => import('~screens/schedule/timeOff/TimeOffPage'),
      'TimeOffPage',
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
