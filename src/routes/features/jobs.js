// The screens of the jobs feature. routeTable.js describes an entry.
import {FontWorker} from '~components/paper/FontWorker';
import {ReminderWorker} from '~screens/reminders/ReminderWorker';
import {onDemand} from '../onDemand';

const editing = {needs: 'runJobs', writes: true};

export default [
  {
    name: 'Jobs',
    path: 'jobs',
    kind: 'tab',
    title: 'Jobs',
    component: onDemand(() => import('~screens/jobs/JobList'), 'JobList'),
  },
  {
    name: 'Job',
    path: 'jobs/:id',
    title: 'Job',
    component: onDemand(() => import('~screens/jobs/JobPage'), 'JobPage'),
  },
  {
    name: 'JobForm',
    path: 'job-form/:id?',
    title: 'Job',
    component: onDemand(() => import('~screens/jobs/JobForm'), 'JobForm'),
    ...editing,
  },
  {
    name: 'JobPin',
    path: 'job-pin/:id',
    title: 'Map pin',
    component: onDemand(() => import('~screens/jobs/JobPin'), 'JobPin'),
    ...editing,
  },
  {
    name: 'JobReport',
    path: 'jobs/:id/report',
    title: 'Job report',
    component: onDemand(
      () => import('~screens/jobReport/JobReportPage'),
      'JobReportPage',
    ),
    needs: 'runJobs',
  },
  {name: 'Fonts', kind: 'worker', needs: 'runJobs', component: FontWorker},
  {name: 'Reminders', kind: 'worker', component: ReminderWorker},
];
