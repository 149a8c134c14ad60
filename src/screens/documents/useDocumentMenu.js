// One document's actions, for its viewer and its page.
import {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import Receipt from 'lucide-react-native/icons/receipt';
import Trash from 'lucide-react-native/icons/trash';
import {useShortDates} from '~components/documents/useShortDates';
import {ActionSheet} from '~components/kit';
import {titleOf} from '~domain/documents/files';
import {isSignature} from '~domain/documents/signatures';
import {momentOf} from '~domain/documents/takenAt';
import {useDocumentChanges} from '~hooks/useDocuments';
import {useRecord} from '~hooks/useRecords';
import {useUpload} from '~hooks/useUploads';
import {useDocumentSummary} from './DocumentMarks';
import {JobChoice} from './JobChoice';

// `onGone` runs once the document has been deleted or moved. Draw `sheets`.
export const useDocumentMenu = (document, onGone) => {
  const navigation = useNavigation();
  const {mayChange, remove, move} = useDocumentChanges();
  const {expense, summary} = useDocumentSummary(document);
  const {queued} = useUpload(document.id);
  const creator = useRecord('members', document.createdBy);
  const job = useRecord('jobs', document.jobId);
  const {shortMoment} = useShortDates();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const edit = () => navigation.navigate('DocumentForm', {id: document.id});

  const sheets = (
    <>
      <ActionSheet
        open={sheet === 'menu'}
        title={titleOf(document)}
        onClose={close}
        actions={[
          !isSignature(document) && {
            label: 'Rename or edit',
            icon: Pencil,
            onPress: edit,
          },
          expense && {
            label: 'Edit the expense',
            detail: summary,
            icon: Receipt,
            onPress: () => navigation.navigate('ExpenseForm', {id: expense.id}),
          },
          !isSignature(document) && {
            label: 'Move to another job',
            icon: FolderInput,
            onPress: () => setSheet('move'),
          },
          queued && {
            label: 'See its upload',
            icon: CloudUpload,
            onPress: () => navigation.navigate('Uploads'),
          },
          {
            label: 'Delete',
            icon: Trash,
            danger: true,
            onPress: async () => (await remove([document])) && onGone(),
          },
        ]}
      />
      {sheet === 'move' && (
        <JobChoice
          current={document.jobId}
          onChoose={jobId => move([document.id], jobId).then(onGone)}
          onClose={close}
        />
      )}
    </>
  );

  return {
    editable: mayChange(document),
    byline: [shortMoment(momentOf(document)), creator?.name]
      .filter(Boolean)
      .join(' · '),
    jobTitle: job?.title,
    openMenu: () => setSheet('menu'),
    edit,
    expense,
    summary,
    sheets,
  };
};
