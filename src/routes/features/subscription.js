// The screens of the subscription feature. routeTable.js describes an entry.
import {lazy} from 'react';

export default [
  {
    name: 'Subscription',
    path: 'subscription',
    title: 'Subscription',
    component: lazy(() => import('~screens/subscription/SubscriptionPage')),
    needs: 'manageSubscription',
  },
];
