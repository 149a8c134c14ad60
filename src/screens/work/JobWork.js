// What is recorded on site, on a job's Overview: its checklist, parts and signatures.
import {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Package from 'lucide-react-native/icons/package';
import Signature from 'lucide-react-native/icons/signature';
import {Button, Row, TitledCard} from '~components/kit';
import {isSignature} from '~domain/documents/signatures';
import {isOpenJob} from '~domain/jobs/jobStatus';
import {useAccount} from '~hooks/useAccount';
import {useTextRoom} from '~hooks/useLayout';
import {useRelated, useView} from '~hooks/useRecords';
import {ReportRow} from '../jobReport/ReportRow';
import {AddItemsSheet} from './AddItemsSheet';
import {ChecklistCard} from './ChecklistCard';
import {PartRows, SignatureRows} from './JobRows';
import {PartSheet} from './PartSheet';

export const JobWork = ({job}) => {
  const {navigate} = useNavigation();
  const {can, canChange} = useAccount();
  const allowed = canChange('work');
  const isOffice = can('runJobs');
  const jobId = job.id;
  const items = useRelated('checklistItems', 'jobId', jobId);
  const hasRows = useView(
    ({tables: {parts, documents}}) =>
      parts.by('jobId', jobId).length > 0 ||
      documents.by('jobId', jobId).some(isSignature),
  );
  const [addingItems, setAddingItems] = useState(false);
  const [part, setPart] = useState(null);
  const half = useTextRoom(130);
  const addItems = () => setAddingItems(true);

  const actions = [
    isOpenJob(job) &&
      !items.length && {
        label: 'Checklist',
        icon: ListChecks,
        onPress: addItems,
      },
    {label: 'Add part', icon: Package, onPress: () => setPart({jobId})},
    {
      label: 'Signature',
      icon: Signature,
      onPress: () => navigate('Sign', {jobId}),
    },
    isOpenJob(job) && {
      label: 'Wrap up',
      icon: ClipboardCheck,
      onPress: () => navigate('WrapUp', {jobId}),
    },
  ].filter(Boolean);

  return (
    <>
      {items.length > 0 && <ChecklistCard items={items} onAdd={addItems} />}
      {(allowed || hasRows || isOffice) && (
        <TitledCard title="Work record">
          <PartRows job={job} onOpen={setPart} />
          <SignatureRows job={job} />
          {isOffice && <ReportRow job={job} />}
          {allowed && (
            <Row wrap align="stretch">
              {actions.map(action => (
                <Button
                  key={action.label}
                  variant="outline"
                  style={half}
                  {...action}
                />
              ))}
            </Row>
          )}
        </TitledCard>
      )}
      {addingItems && (
        <AddItemsSheet job={job} onClose={() => setAddingItems(false)} />
      )}
      {part && <PartSheet opened={part} onClose={() => setPart(null)} />}
    </>
  );
};
