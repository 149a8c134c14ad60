// The files that are still only on this device, and what to do about each.
import {useState} from 'react';
import {Platform} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import Wallet from 'lucide-react-native/icons/wallet';
import {FormerFiles} from '~components/documents/FormerFiles';
import {UploadSummary} from '~components/documents/UploadSummary';
import {
  ActionSheet,
  BlankState,
  Button,
  Card,
  List,
  ListRow,
  Page,
  SwitchRow,
  Text,
  TitledCard,
} from '~components/kit';
import {useDiscardQuestion} from '~components/rescue/useDiscardQuestion';
import {useOthersOffer} from '~components/rescue/useOthersOffer';
import {formatBytes, titleOf} from '~domain/documents/files';
import {LIMITS} from '~domain/limits';
import {useAccount} from '~hooks/useAccount';
import {useDocumentChanges} from '~hooks/useDocuments';
import {useFileSharing} from '~hooks/useFileSharing';
import {usePreference} from '~hooks/usePreference';
import {useRecord} from '~hooks/useRecords';
import {useRescue} from '~hooks/useRescue';
import {isUnfinished, useUploads, WIFI_ONLY} from '~hooks/useUploads';
import {JobChoice} from './JobChoice';
import {UploadCard} from './UploadCard';

const WHILE_AWAY = Platform.select({
  web: 'Uploads run while this page is open. If you close it, they are kept and go on when you come back.',
  ios: 'If you leave the app, uploads go on when your iPhone allows it. Swiping the app away stops them until you open it again.',
  android:
    'If you leave the app, uploads go on when your phone allows it. Battery saving can delay them.',
});

const WifiOnly = () => {
  const [value, setValue] = usePreference(WIFI_ONLY, false);
  return (
    <SwitchRow
      label="Large files on Wi-Fi only"
      hint={`Files over ${formatBytes(LIMITS.largeFileBytes)} wait while you are on mobile data.`}
      value={value}
      onChange={setValue}
    />
  );
};

export const UploadsPage = () => {
  const {items, retryAll} = useUploads();
  const rescue = useRescue();
  const askToDiscard = useDiscardQuestion();
  const {offerForOthers, othersSheet} = useOthersOffer();
  const {canChange} = useAccount();
  const {share} = useFileSharing();
  const {move} = useDocumentChanges();
  const [menu, setMenu] = useState(null);
  const [moving, setMoving] = useState(null);
  // A file whose document was deleted may go back to the same job.
  const movingFrom = useRecord('documents', moving?.id)?.jobId;
  const failedFirst = [...items].sort(
    (left, right) => !!right.failure - !!left.failure,
  );

  const lacksAmount = id =>
    items.some(item => item.id === id && isUnfinished(item));

  const moveTo = async (id, jobId) => {
    const others = rescue.othersLike(id, jobId);
    await move([id], jobId);
    offerForOthers(others, jobId);
  };

  const mayMove = id => {
    const piece = rescue.find(id);
    return !!piece && !lacksAmount(id) && !rescue.obstacleTo(piece);
  };

  return (
    <Page
      scroll={false}
      maxWidth={640}
      title="Uploads"
      subtitle="Quickest with the app open"
      footer={
        canChange('work') &&
        items.some(({unfiled}) => !unfiled) && (
          <Button label="Retry all" onPress={retryAll} />
        )
      }>
      <List
        data={failedFirst}
        renderRow={upload => (
          <UploadCard upload={upload} onMenu={setMenu} onMove={setMoving} />
        )}
        header={<UploadSummary />}
        empty={
          <BlankState
            icon={CloudCheck}
            title="Everything is uploaded"
            message="Nothing is waiting on this phone."
          />
        }
        footer={
          <Card>
            <WifiOnly />
            <Text variant="small" color="muted">
              {WHILE_AWAY}
            </Text>
            <FormerFiles />
          </Card>
        }
      />
      {menu && (
        <ActionSheet
          title={titleOf(menu)}
          onClose={() => setMenu(null)}
          actions={[
            {label: 'Share a copy', icon: Share2, onPress: () => share([menu])},
            canChange('work') &&
              mayMove(menu.id) && {
                label: 'Move to another job',
                icon: FolderInput,
                onPress: () => setMoving(menu),
              },
            canChange('work') && {
              label: 'Discard',
              icon: Trash,
              danger: true,
              onPress: () => askToDiscard(menu.id),
            },
          ]}
        />
      )}
      {moving && (
        <JobChoice
          current={movingFrom}
          onChoose={jobId => moveTo(moving.id, jobId)}
          onClose={() => setMoving(null)}
        />
      )}
      {othersSheet}
    </Page>
  );
};

export const FileSettings = () => {
  const {can} = useAccount();
  const navigation = useNavigation();
  return (
    <TitledCard title="Files and receipts">
      <ListRow
        icon={CloudUpload}
        title="Uploads"
        onPress={() => navigation.navigate('Uploads')}
      />
      {/* The office has them under More. */}
      {!can('runJobs') && (
        <ListRow
          icon={Wallet}
          title="Your expenses"
          onPress={() => navigation.navigate('Expenses')}
        />
      )}
      <WifiOnly />
    </TitledCard>
  );
};
