// The screens of sites, and of what is recorded on one. routeTable.js describes an entry.
import {onDemand} from '../onDemand';

export default [
  {
    name: 'Site',
    path: 'sites/:id',
    title: 'Site',
    component: onDemand(() => import('~screens/sites/SitePage'), 'SitePage'),
    needs: 'runJobs',
  },
  {
    name: 'SiteForm',
    path: 'site-form/:id?',
    title: 'Site',
    component: onDemand(() => import('~screens/sites/SiteForm'), 'SiteForm'),
    needs: 'runJobs',
    writes: true,
  },
  {
    name: 'WrapUp',
    path: 'jobs/:jobId/wrap-up/:id?',
    title: 'Wrap up',
    component: onDemand(() => import('~screens/work/WrapUpForm'), 'WrapUpForm'),
    writes: true,
  },
  {
    name: 'Sign',
    path: 'jobs/:jobId/sign',
    title: 'Signature',
    component: onDemand(() => import('~screens/work/SignPage'), 'SignPage'),
    writes: true,
    // A stroke to the right would be taken for iOS's swipe back.
    options: {gestureEnabled: false},
  },
];
