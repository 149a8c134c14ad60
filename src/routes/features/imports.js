// The screen of the imports feature. routeTable.js describes an entry.
import {onDemand} from '../onDemand';

export default [
  {
    name: 'Import',
    path: 'import',
    title: 'Import',
    component: onDemand(
      () => import('~screens/imports/ImportPage'),
      'ImportPage',
    ),
    needs: 'billing',
  },
];
