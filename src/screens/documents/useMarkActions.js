// The labels and the office-only mark that several documents can be given at once.
import Eraser from 'lucide-react-native/icons/eraser';
import Lock from 'lucide-react-native/icons/lock';
import Tag from 'lucide-react-native/icons/tag';
import Users from 'lucide-react-native/icons/users';
import {showToast} from '~components/kit';
import {PHOTO_LABEL_NAMES} from '~domain/records/documents/kind';
import {useAccount} from '~hooks/useAccount';
import {useDocumentChanges} from '~hooks/useDocuments';
import {countOf} from '~utils/countOf';

// Only those that would change something.
export const useMarkActions = (documents, onDone) => {
  const {mark} = useDocumentChanges();
  const photos = documents.filter(({kind}) => kind === 'photo');
  const hideable = useAccount().can('runJobs')
    ? documents.filter(({kind}) => kind !== 'receipt')
    : [];

  const action = (label, icon, among, field, value) => {
    const changing = among.filter(document => document[field] !== value);
    const onPress = async () => {
      await mark(changing, {[field]: value});
      showToast(`${countOf(changing.length, 'document')} marked: ${label}`);
      onDone();
    };
    return changing.length > 0 && {label, icon, onPress};
  };

  return [
    ...Object.entries(PHOTO_LABEL_NAMES).map(([value, name]) =>
      action(name, Tag, photos, 'label', value),
    ),
    action('No label', Eraser, photos, 'label', null),
    action('Office only', Lock, hideable, 'officeOnly', true),
    action('Seen by technicians', Users, hideable, 'officeOnly', false),
  ].filter(Boolean);
};
