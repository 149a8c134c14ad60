// The screens of the team feature. routeTable.js describes an entry.
import {onDemand} from '../onDemand';

export default [
  {
    name: 'Team',
    path: 'team',
    kind: 'tab',
    title: 'Team',
    component: onDemand(() => import('~screens/team/TeamPage'), 'TeamPage'),
    needs: 'manageTeam',
  },
];
