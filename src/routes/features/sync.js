// The screens of the sync feature. routeTable.js describes an entry.
import {UnsentPage} from '~screens/sync/UnsentPage';

export default [
  {name: 'Unsent', path: 'unsent', title: 'Unsent work', component: UnsentPage},
];
