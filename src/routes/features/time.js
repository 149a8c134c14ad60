// The screens of the time feature. routeTable.js describes an entry.
import {ClockQuestions} from '~screens/time/ClockQuestions';
import {onDemand} from '../onDemand';

export default [
  {
    name: 'TimeClock',
    path: 'time',
    kind: 'tab',
    title: 'Time clock',
    component: onDemand(
      () => import('~screens/time/TimeClockPage'),
      'TimeClockPage',
    ),
  },
  {
    name: 'TimeEntryForm',
    path: 'time-entry/:id?',
    title: 'Time entry',
    component: onDemand(
      () => import('~screens/time/TimeEntryPage'),
      'TimeEntryPage',
    ),
    writes: true,
  },
  {name: 'ClockQuestions', kind: 'worker', component: ClockQuestions},
];
