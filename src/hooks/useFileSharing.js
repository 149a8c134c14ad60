// Hands documents to other apps, fetching what this device lacks.
import {formatInstant} from '~domain/calendar/calendar';
import {distinctNames} from '~domain/documents/fileNames';
import {fileNameOf, titleOf} from '~domain/documents/files';
import {momentOf} from '~domain/documents/takenAt';
import {PHOTO_LABEL_NAMES} from '~domain/records/documents/kind';
import {openFile} from '~native/openFile';
import {shareFiles} from '~native/share';
import {countOf} from '~utils/countOf';
import {confirmAction} from '~utils/notices';
import {useDevice} from './useDevice';

const JOB_TITLE_LETTERS = 30;

export const useFileSharing = () => {
  const {fileStore, view} = useDevice();

  // Outside the app, "Photo.jpg" says nothing about its job or its day.
  const titleOutside = document => {
    const {jobs, business} = view.get().tables;
    const jobTitle = jobs.get(document.jobId)?.title ?? '';
    return [
      [...jobTitle].slice(0, JOB_TITLE_LETTERS).join(''),
      PHOTO_LABEL_NAMES[document.label] ?? titleOf(document),
      momentOf(document) &&
        formatInstant(
          momentOf(document),
          business.all[0].timeZone,
          'YYYY-MM-DD',
        ),
    ]
      .filter(Boolean)
      .join(' ');
  };

  const fileOf = async document => ({
    name: fileNameOf({
      ...document,
      title: document.title || titleOutside(document),
    }),
    mimeType: document.mimeType,
    ...(document.kind === 'note'
      ? {bytes: new TextEncoder().encode(document.body ?? '')}
      : {uri: await fileStore.obtain(document)}),
  });

  // One that is on another phone, or needs a signal, does not stop the rest.
  const share = async documents => {
    const files = [];
    let failure;
    for (const document of documents) {
      const needsLink =
        document.storageKey && !fileStore.has(document.checksum);
      try {
        if (!(needsLink && failure?.code === 'offline')) {
          files.push(await fileOf(document));
        }
      } catch (error) {
        failure = error;
      }
    }
    if (!files.length) {
      throw failure;
    }
    const agreed =
      !failure ||
      (await confirmAction({
        title: `${countOf(documents.length - files.length, 'file')} not on this phone`,
        message: failure.message,
        action: `Share the other ${files.length}`,
      }));
    if (agreed) {
      const names = distinctNames(files.map(({name}) => name));
      await shareFiles(files.map((file, at) => ({...file, name: names[at]})));
    }
  };

  return {share, open: async document => openFile(await fileOf(document))};
};
