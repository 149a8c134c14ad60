// The screens of the subscription feature. routeTable.js describes an entry.
import {onDemand} from '../onDemand';

export default [
  {
    name: 'Subscription',
    path: 'subscription',
    title: 'Subscription',
    component: onDemand(
      () => import('~screens/subscription/SubscriptionPage'),
      'SubscriptionPage',
    ),
    needs: 'manageSubscription',
  },
];
