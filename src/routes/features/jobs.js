// The screens of the jobs feature. routeTable.js describes an entry.
import {JobPage} from '~screens/jobs/JobPage';

export default [
  {name: 'Job', path: 'jobs/:id', title: 'Job', component: JobPage},
];
