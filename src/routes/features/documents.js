// Documents and the upload queue.
import {InterruptedCapture} from '~screens/documents/InterruptedCapture';
import {onDemand} from '../onDemand';

export default [
  {
    name: 'Uploads',
    path: 'uploads',
    title: 'Uploads',
    component: onDemand(
      () => import('~screens/documents/UploadsPage'),
      'UploadsPage',
    ),
  },
  {
    name: 'Document',
    path: 'documents/:id',
    title: 'Document',
    component: onDemand(
      () => import('~screens/documents/DocumentPage'),
      'DocumentPage',
    ),
    // A swipe turns to the next picture.
    options: {fullScreenGestureEnabled: false},
  },
  {
    name: 'PicturePreview',
    path: 'preview',
    title: 'Preview',
    component: onDemand(
      () => import('~screens/documents/PicturePreview'),
      'PicturePreview',
    ),
    options: {fullScreenGestureEnabled: false},
  },
  {
    name: 'DocumentForm',
    path: 'document-form/:id?',
    title: 'Document',
    component: onDemand(
      () => import('~screens/documents/DocumentForm'),
      'DocumentForm',
    ),
    writes: true,
  },
  {
    name: 'PhotoJob',
    path: 'photo-job',
    title: 'Which job?',
    component: onDemand(
      () => import('~screens/documents/PhotoJob'),
      'PhotoJob',
    ),
    writes: true,
  },
  {
    name: 'CustomerDocuments',
    path: 'customer-documents/:id',
    title: 'Documents',
    component: onDemand(
      () => import('~screens/documents/CustomerDocuments'),
      'CustomerDocumentsPage',
    ),
    needs: 'runJobs',
  },
  {name: 'InterruptedCapture', kind: 'worker', component: InterruptedCapture},
];
