// The files that are still only on this device, and what to do about each.
import {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import Wallet from 'lucide-react-native/icons/wallet';
import {FormerFiles} from '~components/documents/FormerFiles';
import {JobChoice} from '~components/documents/JobChoice';
import {Thumbnail} from '~components/documents/Thumbnail';
import {UploadSummary} from '~components/documents/UploadSummary';
import {useFileStanding} from '~components/documents/useFileStanding';
import {
  ActionSheet,
  BlankState,
  Button,
  Card,
  confirmAction,
  IconButton,
  List,
  ListRow,
  Page,
  Pill,
  ProgressBar,
  Row,
  Stack,
  SwitchRow,
  Text,
  TitledCard,
} from '~components/kit';
import {formatBytes, titleOf} from '~domain/files';
import {LIMITS} from '~domain/limits';
import {useAccount} from '~hooks/useAccount';
import {useDocumentChanges, useFileSharing} from '~hooks/useDocuments';
import {usePreference} from '~hooks/usePreference';
import {useRecord} from '~hooks/useRecords';
import {useUploads, WIFI_ONLY} from '~hooks/useUploads';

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

const UploadCard = ({upload, onMenu}) => {
  const {retry} = useUploads();
  const document = useRecord('documents', upload.id) ?? {
    id: upload.id,
    ...upload.document,
  };
  const job = useRecord('jobs', document.jobId);
  const {pill, phrase, progress} = useFileStanding(document);
  const title = titleOf(document);
  const place = job?.title ?? (document.jobId ? 'Its job is gone' : 'No job');
  return (
    <Card
      padding={12}
      label={title}
      edge={upload.failure ? 'danger' : undefined}>
      <Row gap={10}>
        <Thumbnail document={document} size={52} />
        <Stack grow gap={0}>
          <Text variant="strong" numberOfLines={1}>
            {title}
          </Text>
          <Text
            variant="small"
            color="muted"
            numberOfLines={
              2
            }>{`${place} · ${formatBytes(document.sizeBytes)}`}</Text>
        </Stack>
        <IconButton
          icon={Ellipsis}
          label={`More for ${title}`}
          onPress={() => onMenu(document)}
        />
      </Row>
      <Row>
        {pill && <Pill {...pill} />}
        <Text grow variant="small" color={upload.failure ? 'danger' : 'muted'}>
          {phrase}
        </Text>
        {!!upload.failure && (
          <Button
            variant="outline"
            label="Retry"
            onPress={() => retry([upload.id])}
          />
        )}
      </Row>
      {progress !== undefined && (
        <ProgressBar value={progress} label="Upload" />
      )}
    </Card>
  );
};

export const UploadsPage = () => {
  const {items, retryAll, discard} = useUploads();
  const {canChange} = useAccount();
  const {share} = useFileSharing();
  const {move} = useDocumentChanges();
  const [menu, setMenu] = useState(null);
  const [moving, setMoving] = useState(null);
  const failedFirst = [...items].sort(
    (left, right) => !!right.failure - !!left.failure,
  );

  const giveUp = async ({id, kind}) => {
    const agreed = await confirmAction({
      title: `Discard this ${kind}?`,
      message: `This phone has the only copy, and it cannot be brought back.${kind === 'receipt' ? ' Its expense is not deleted.' : ''}`,
      action: 'Discard',
      danger: true,
    });
    return agreed && discard(id);
  };

  return (
    <Page
      scroll={false}
      maxWidth={640}
      title="Uploads"
      subtitle="Keep the app open until they finish"
      footer={
        items.length > 0 && <Button label="Retry all" onPress={retryAll} />
      }>
      <List
        data={failedFirst}
        renderRow={upload => <UploadCard upload={upload} onMenu={setMenu} />}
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
              Uploads run only while the app is open. If you close it, they are
              kept and go on when you come back.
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
            canChange('work') && {
              label: 'Move to another job',
              icon: FolderInput,
              onPress: () => setMoving(menu),
            },
            canChange('work') && {
              label: 'Discard',
              icon: Trash,
              danger: true,
              onPress: () => giveUp(menu),
            },
          ]}
        />
      )}
      {moving && (
        <JobChoice
          current={moving.jobId}
          onChoose={jobId => move([moving.id], jobId)}
          onClose={() => setMoving(null)}
        />
      )}
    </Page>
  );
};

export const FileSettings = () => {
  const navigation = useNavigation();
  return (
    <TitledCard title="Files and receipts">
      <ListRow
        icon={CloudUpload}
        title="Uploads"
        onPress={() => navigation.navigate('Uploads')}
      />
      <ListRow
        icon={Wallet}
        title="Expenses with no job"
        onPress={() => navigation.navigate('OtherExpenses')}
      />
      <WifiOnly />
    </TitledCard>
  );
};
