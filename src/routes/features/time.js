// The screens of the time feature. routeTable.js describes an entry.
import {ClockQuestions} from '~screens/time/ClockQuestions';
import {TimeClockPage} from '~screens/time/TimeClockPage';
import {TimeEntryPage} from '~screens/time/TimeEntryPage';

export default [
  {
    name: 'TimeClock',
    path: 'time',
    kind: 'tab',
    title: 'Time clock',
    component: TimeClockPage,
  },
  {
    name: 'TimeEntryForm',
    path: 'time-entry/:id?',
    title: 'Time entry',
    component: TimeEntryPage,
    writes: true,
  },
  {name: 'ClockQuestions', kind: 'worker', component: ClockQuestions},
];
