// Sharing and opening files through the system.
import {CachesDirectoryPath} from '@dr.pogodin/react-native-fs';
import {viewDocument} from '@react-native-documents/viewer';
import Share from 'react-native-share';
import {
  bytesAt,
  cachedFile,
  temporaryFiles,
} from '../../testing/jest/phoneFiles';
import {files} from './files';
import {openFile} from './openFile';
import {shareFiles} from './share';

const permit = async () => {
  await files.keep(cachedFile('%PDF'), 'permit');
  return {
    name: 'Žofia: 50% plan.pdf',
    mimeType: 'application/pdf',
    uri: await files.find('permit'),
  };
};
const ESCAPED_NAME = /\/%C5%BDofia%2050%20plan\.pdf$/;

beforeEach(() => jest.clearAllMocks());
afterEach(() => files.remove('permit'));

test('files of one name are shared as separate copies in the cache, which signing out clears', async () => {
  const stored = await permit();
  const bytes = Uint8Array.from({length: 20000}, (_, index) => index);
  await shareFiles([
    stored,
    {name: stored.name, mimeType: 'text/plain', bytes},
  ]);
  const {urls, ...options} = Share.open.mock.lastCall[0];
  expect(options).toEqual({type: '*/*', failOnCancel: false});
  for (const url of urls) {
    expect(url).toContain(`file://${CachesDirectoryPath}/`);
    expect(url).toMatch(ESCAPED_NAME);
  }
  expect([String(bytesAt(urls[0])), bytesAt(urls[1]).equals(bytes)]).toEqual([
    '%PDF',
    true,
  ]);
  await files.clearSharedCopies();
  expect([temporaryFiles(), String(bytesAt(stored.uri))]).toEqual([[], '%PDF']);
});

test('a file opens under its name, or goes to the share sheet when nothing can open it', async () => {
  const stored = await permit();
  await openFile(stored);
  expect(viewDocument).toHaveBeenLastCalledWith({
    uri: expect.stringMatching(ESCAPED_NAME),
    headerTitle: stored.name,
  });
  expect(Share.open).not.toHaveBeenCalled();
  viewDocument.mockRejectedValueOnce({code: 'UNABLE_TO_OPEN_FILE_TYPE'});
  await openFile(stored);
  expect(Share.open.mock.lastCall[0].type).toBe('application/pdf');
  viewDocument.mockRejectedValueOnce({code: 'NULL_PRESENTER'});
  await expect(openFile(stored)).rejects.toEqual({code: 'NULL_PRESENTER'});
});
