// What the header's cloud opens: everything that is still only on this device.
import {useState} from 'react';
import {UploadSummary} from '~components/documents/UploadSummary';
import {List, Page, Stack} from '~components/kit';
import {useOthersOffer} from '~components/rescue/useOthersOffer';
import {useStranded} from '~hooks/useRescue';
import {
  useKeysAwaitingServer,
  useQueue,
  useSyncStatus,
} from '~hooks/useSyncStatus';
import {FixSheet} from './FixSheet';
import {FormerWork} from './FormerWork';
import {NextNumberPrompt} from './NextNumberPrompt';
import {RestoreOffer, SyncSummary} from './SyncSummary';
import {useRepairs} from './useUnsent';
import {RefusedWrite, WaitingWrite} from './writeCards';

export const UnsentPage = ({navigation}) => {
  const {waiting} = useQueue();
  const refused = useStranded().filter(({upload}) => !upload);
  const {offerForOthers, othersSheet} = useOthersOffer();
  const {refresh, hold} = useSyncStatus();
  const repairs = useRepairs();
  const [retriedKey, setRetriedKey] = useState(null);
  const [fixingKey, setFixingKey] = useState(null);
  const fixing = refused.find(({key}) => key === fixingKey);
  const forServer = useKeysAwaitingServer();
  const next = waiting.find(({key}) => !forServer.has(key));
  const rows = [
    ...refused.map(piece => ({id: piece.key, piece})),
    ...waiting.map(write => ({
      id: write.key,
      write,
      awaitsServer: forServer.has(write.key),
      blocks: write === next && hold?.code === 'server_error',
    })),
  ];

  return (
    <Page title="Unsent work" scroll={false} maxWidth={640}>
      <List
        data={rows}
        onRefresh={refresh}
        header={
          <Stack gap={12}>
            <SyncSummary />
            <RestoreOffer />
            <NextNumberPrompt />
            <UploadSummary onPress={() => navigation.navigate('Uploads')} />
            <FormerWork />
          </Stack>
        }
        renderRow={({id, piece, ...row}) =>
          piece ? (
            <RefusedWrite
              piece={piece}
              wasRetried={id === retriedKey}
              onFix={() => setFixingKey(id)}
              onRetry={() => repairs.retry(id).then(() => setRetriedKey(id))}
            />
          ) : (
            <WaitingWrite {...row} />
          )
        }
      />
      {fixing && (
        <FixSheet
          piece={fixing}
          onFixed={offerForOthers}
          onClose={() => setFixingKey(null)}
        />
      )}
      {othersSheet}
    </Page>
  );
};
