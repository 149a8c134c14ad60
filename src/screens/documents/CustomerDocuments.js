// A customer's documents and those of their jobs: a card on their page, and all of them.
import {useNavigation} from '@react-navigation/native';
import {Page, Stack, Text, TitledCard} from '~components/kit';
import {OlderRecords} from '~components/records/OlderRecords';
import {useAccount} from '~hooks/useAccount';
import {useDocumentsOf} from '~hooks/useDocuments';
import {useOlderRecords} from '~hooks/useOlderRecords';
import {useRecord} from '~hooks/useRecords';
import {DocumentBrowser} from './DocumentBrowser';
import {TileRow} from './DocumentMarks';
import {useTileGrid} from './useTileGrid';

export const CustomerDocumentsCard = ({customer: {id: customerId}}) => {
  const navigation = useNavigation();
  const {readOnly} = useAccount();
  const documents = useDocumentsOf({customerId});
  const older = useOlderRecords('documents', {customerId});
  const {columns, onLayout} = useTileGrid();
  const label = documents.length
    ? `See all ${documents.length}${older.hasMore ? '+' : ''}`
    : !readOnly && 'Add';
  return (
    <TitledCard
      title="Documents"
      link={
        label && {
          label,
          onPress: () =>
            navigation.navigate('CustomerDocuments', {id: customerId}),
        }
      }>
      {documents.length ? (
        <Stack onLayout={onLayout}>
          <TileRow
            documents={documents.slice(0, columns)}
            columns={columns}
            onPress={({id}) =>
              navigation.navigate('Document', {id, customerId})
            }
          />
        </Stack>
      ) : (
        <Text color="muted">
          {older.loading ? 'Loading…' : 'No photos, files or notes yet.'}
        </Text>
      )}
    </TitledCard>
  );
};

export const CustomerDocumentsPage = ({route: {params}}) => {
  const customer = useRecord('customers', params.id);
  const older = useOlderRecords('documents', {customerId: params.id});
  return (
    <Page
      scroll={false}
      maxWidth={null}
      title="Documents"
      subtitle={customer?.name}>
      <DocumentBrowser
        customerId={params.id}
        footer={<OlderRecords kind="documents" older={older} />}
      />
    </Page>
  );
};
