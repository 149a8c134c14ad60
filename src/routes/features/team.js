// The screens of the team feature. routeTable.js describes an entry.
import {lazy} from 'react';

export default [
  {
    name: 'Team',
    path: 'team',
    kind: 'tab',
    title: 'Team',
    component: lazy(() => import('~screens/team/TeamPage')),
    needs: 'manageTeam',
  },
];
