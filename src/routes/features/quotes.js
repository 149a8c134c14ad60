// The screens of the quotes feature. routeTable.js describes an entry.
import {onDemand} from '../onDemand';

export default [
  {
    name: 'Quotes',
    path: 'quotes',
    kind: 'tab',
    title: 'Quotes',
    component: onDemand(() => import('~screens/quotes/QuoteList'), 'QuoteList'),
    needs: 'billing',
  },
  {
    name: 'Quote',
    path: 'quotes/:id',
    title: 'Quote',
    component: onDemand(() => import('~screens/quotes/QuoteView'), 'QuotePage'),
    needs: 'billing',
  },
  {
    name: 'QuoteEditor',
    path: 'quote-editor/:id?',
    title: 'Quote editor',
    component: onDemand(
      () => import('~screens/quotes/QuoteEditor'),
      'QuoteEditor',
    ),
    needs: 'billing',
    writes: true,
  },
];
