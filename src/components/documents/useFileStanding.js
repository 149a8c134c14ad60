// Where a document's file is, in a pill's word and in a phrase.
import {useAccount} from '~hooks/useAccount';
import {useIsOnDevice} from '~hooks/useDocuments';
import {useIsUnsent, useRecord} from '~hooks/useRecords';
import {useUpload} from '~hooks/useUploads';
import {countOf} from '~utils/countOf';

const PENDING = {label: 'Pending', tone: 'warning'};
const RETRYING = {label: 'Retrying', tone: 'warning'};
const FAILED = {label: 'Failed', tone: 'danger'};
const UNSAVED = {label: 'Unsaved', tone: 'danger'};

const ownStanding = (
  {failure, unfinished, progress, awaitsWifi, lastError, cutOffs},
  readOnly,
) => {
  if (failure) {
    return {pill: unfinished ? UNSAVED : FAILED, phrase: failure};
  }
  if (progress !== undefined) {
    const label = `${Math.round(progress * 100)}%`;
    return {pill: {label, tone: 'info'}, phrase: 'Uploading', progress};
  }
  if (readOnly) {
    return {pill: PENDING, phrase: 'Waiting for a subscription'};
  }
  if (awaitsWifi) {
    return {pill: PENDING, phrase: 'Waiting for Wi-Fi'};
  }
  const cut =
    cutOffs &&
    `Cut off ${countOf(cutOffs, 'time')} by a poor connection. It is safe on this phone.`;
  return lastError || cut
    ? {pill: RETRYING, phrase: lastError || cut, retrying: true}
    : {pill: PENDING, phrase: 'Saved on this phone'};
};

// Gives `{pill, phrase, progress, retrying, onDevice}`. An uploaded file has no pill.
export const useFileStanding = document => {
  const upload = useUpload(document.id);
  const onDevice = useIsOnDevice(document);
  const isUnsent = useIsUnsent(document.id);
  const creator = useRecord('members', document.createdBy);
  const {memberId, readOnly} = useAccount();
  if (upload.queued) {
    return ownStanding(upload, readOnly);
  }
  if (document.kind === 'note') {
    return {pill: isUnsent ? PENDING : undefined};
  }
  if (document.uploadState === 'uploaded' || upload.justSent) {
    return {
      onDevice,
      phrase: onDevice ? 'Uploaded · on this phone' : 'Uploaded',
    };
  }
  const failed = document.uploadState === 'failed';
  const onPhoneOf = name =>
    `${failed ? 'Stuck' : 'Still'} on ${document.createdBy === memberId ? 'your other device' : `${name}’s phone`}`;
  const name = creator?.name || 'someone';
  return {
    pill: failed ? FAILED : PENDING,
    phrase: onPhoneOf(name),
    shortPhrase: onPhoneOf(name.split(' ')[0]),
    elsewhere: true,
  };
};
