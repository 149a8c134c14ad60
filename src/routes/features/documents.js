// Documents and the upload queue.
import {CustomerDocumentsPage} from '~screens/documents/CustomerDocuments';
import {DocumentForm} from '~screens/documents/DocumentForm';
import {DocumentPage} from '~screens/documents/DocumentPage';
import {InterruptedCapture} from '~screens/documents/InterruptedCapture';
import {PhotoJob} from '~screens/documents/PhotoJob';
import {PicturePreview} from '~screens/documents/PicturePreview';
import {UploadsPage} from '~screens/documents/UploadsPage';

export default [
  {name: 'Uploads', path: 'uploads', title: 'Uploads', component: UploadsPage},
  {
    name: 'Document',
    path: 'documents/:id',
    title: 'Document',
    component: DocumentPage,
    // A swipe turns to the next picture.
    options: {fullScreenGestureEnabled: false},
  },
  {
    name: 'PicturePreview',
    path: 'preview',
    title: 'Preview',
    component: PicturePreview,
    options: {fullScreenGestureEnabled: false},
  },
  {
    name: 'DocumentForm',
    path: 'document-form/:id?',
    title: 'Document',
    component: DocumentForm,
    writes: true,
  },
  {
    name: 'PhotoJob',
    path: 'photo-job',
    title: 'Which job?',
    component: PhotoJob,
    writes: true,
  },
  {
    name: 'CustomerDocuments',
    path: 'customer-documents/:id',
    title: 'Documents',
    component: CustomerDocumentsPage,
    needs: 'runJobs',
  },
  {name: 'InterruptedCapture', kind: 'worker', component: InterruptedCapture},
];
