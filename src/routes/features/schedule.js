// The screens of the schedule feature. routeTable.js describes an entry.
import {VisitForm} from '~screens/schedule/VisitForm';

export default [
  {
    name: 'VisitForm',
    path: 'visit-form/:id?',
    title: 'Visit',
    component: VisitForm,
    needs: 'runJobs',
    writes: true,
  },
];
