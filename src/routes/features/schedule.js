// The screens of the schedule feature. routeTable.js describes an entry.
import {SchedulePage} from '~screens/schedule/SchedulePage';
import {VisitForm} from '~screens/schedule/VisitForm';

export default [
  {
    name: 'Schedule',
    path: 'schedule',
    kind: 'tab',
    title: 'Schedule',
    component: SchedulePage,
  },
  {
    name: 'VisitForm',
    path: 'visit-form/:id?',
    title: 'Visit',
    component: VisitForm,
    needs: 'runJobs',
    writes: true,
  },
];
