// The screens of the subscription feature. routeTable.js describes an entry.
import {PurchaseWatcher} from '~screens/subscription/PurchaseWatcher';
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
  {
    name: 'PurchaseWatcher',
    kind: 'worker',
    component: PurchaseWatcher,
    needs: 'manageSubscription',
  },
];
