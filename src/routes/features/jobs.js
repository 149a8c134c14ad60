// The screens of the jobs feature. routeTable.js describes an entry.
import {JobForm} from '~screens/jobs/JobForm';
import {JobList} from '~screens/jobs/JobList';
import {JobPage} from '~screens/jobs/JobPage';
import {JobPin} from '~screens/jobs/JobPin';
import {ReminderWorker} from '~screens/reminders/ReminderWorker';

const editing = {needs: 'runJobs', writes: true};

export default [
  {name: 'Jobs', path: 'jobs', kind: 'tab', title: 'Jobs', component: JobList},
  {name: 'Job', path: 'jobs/:id', title: 'Job', component: JobPage},
  {
    name: 'JobForm',
    path: 'job-form/:id?',
    title: 'Job',
    component: JobForm,
    ...editing,
  },
  {
    name: 'JobPin',
    path: 'job-pin/:id',
    title: 'Map pin',
    component: JobPin,
    ...editing,
  },
  {name: 'Reminders', kind: 'worker', component: ReminderWorker},
];
