// The parts and signatures of a job, as rows for its Overview and its wrap-up.
import {useNavigation} from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import {BilledPill} from '~components/billing/BilledPill';
import {Thumbnail} from '~components/documents/Thumbnail';
import {ListRow} from '~components/kit';
import {isSignature} from '~domain/documents/signatures';
import {latestFirst} from '~domain/jobs/wrapUps';
import {useRelated} from '~hooks/useRecords';
import {useAuthors} from './useAuthors';

export const PartRows = ({job, onOpen}) => {
  const {byline, mayChange} = useAuthors();
  return latestFirst(useRelated('parts', 'jobId', job.id))
    .reverse()
    .map(part => (
      <ListRow
        key={part.id}
        icon={Package}
        title={part.name}
        subtitle={byline(part.createdBy, part.createdAt)}
        value={`× ${part.quantity}`}
        right={part.invoiceId && <BilledPill work={part} />}
        onPress={mayChange(part) && (() => onOpen(part))}
      />
    ));
};

export const SignatureRows = ({job}) => {
  const {navigate} = useNavigation();
  const {byline} = useAuthors();
  const documents = useRelated('documents', 'jobId', job.id);
  return latestFirst(documents.filter(isSignature)).map(document => (
    <ListRow
      key={document.id}
      left={<Thumbnail document={document} size={44} />}
      title={`Signed by ${document.signedBy}`}
      subtitle={`With ${byline(document.createdBy, document.createdAt)}`}
      onPress={() => navigate('Document', {id: document.id})}
    />
  ));
};
