// A job's or a customer's documents by day, with filters, search and selecting.
import {useCallback, useMemo, useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import SquareCheck from 'lucide-react-native/icons/square-check';
import {CaptureBar} from '~components/documents/CaptureBar';
import {UploadSummary} from '~components/documents/UploadSummary';
import {JobTabBody} from '~components/jobs/JobTabBody';
import {
  BlankState,
  Chips,
  IconButton,
  List,
  Row,
  SearchBox,
  Stack,
  Text,
} from '~components/kit';
import {useAccount} from '~hooks/useAccount';
import {useDocumentsOf} from '~hooks/useDocuments';
import {useLayout} from '~hooks/useLayout';
import {useToday} from '~hooks/useNow';
import {useRefresh} from '~hooks/useSyncStatus';
import {filterOptions, rowsByDay} from './documentList';
import {DocumentCard, TileRow} from './DocumentMarks';
import {SelectionBar} from './SelectionBar';
import {useNarrowed} from './useNarrowed';
import {useTileGrid} from './useTileGrid';

const ROOMY_WIDTH = 640;
const ONE_LINE_WIDTH = 960;
const typeOfRow = row => row.type;

const toggled = (ids, id) => {
  const next = new Set(ids);
  return next.delete(id) ? next : next.add(id);
};

export const DocumentBrowser = ({jobId, customerId, footer}) => {
  const navigation = useNavigation();
  const refresh = useRefresh();
  const {business, canChange} = useAccount();
  const today = useToday();
  const place = useMemo(
    () => (jobId ? {jobId} : {customerId}),
    [jobId, customerId],
  );
  const documents = useDocumentsOf(place);
  const [filter, setFilter] = useState('all');
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState(null);
  const {width, columns, onLayout} = useTileGrid();
  const roomy = width >= ROOMY_WIDTH;
  // Only a lack of height is worth cutting the chips short for.
  const {short} = useLayout();
  const oneLine = short ? roomy : width >= ONE_LINE_WIDTH;
  const Tools = oneLine ? Row : Stack;

  const {timeZone} = business;
  const options = useMemo(
    () => filterOptions(documents, filter),
    [documents, filter],
  );
  const shown = useNarrowed(documents, filter, query);
  const rows = useMemo(
    () => rowsByDay(shown, {columns, timeZone, today}),
    [shown, columns, timeZone, today],
  );

  const choose = useCallback(({id}) => setChosen(ids => toggled(ids, id)), []);
  const open = useCallback(
    ({id}) =>
      navigation.navigate('Document', {
        id,
        ...place,
        filter,
        ...(query && {query}),
      }),
    [navigation, place, filter, query],
  );
  const handlers = {onPress: chosen ? choose : open, onLongPress: choose};
  const isChosen = ({id}) => chosen?.has(id);

  const renderRow = row => {
    if (row.type === 'day') {
      return (
        <Text role="heading" aria-level={2} variant="strong" style={DAY}>
          {row.title}
        </Text>
      );
    }
    return row.type === 'tiles' ? (
      <TileRow
        documents={row.documents}
        {...{columns, isChosen}}
        {...handlers}
      />
    ) : (
      <Stack style={CARD}>
        <DocumentCard
          document={row.document}
          chosen={isChosen(row.document)}
          {...handlers}
        />
      </Stack>
    );
  };

  const header = (
    <Stack gap={10} style={HEADER}>
      {documents.length > 0 && (
        <Tools gap={6}>
          <Stack grow={oneLine}>
            <Chips
              label="Kinds of document"
              options={options}
              value={filter}
              onChange={setFilter}
            />
          </Stack>
          <Row gap={4} style={oneLine && SEARCH}>
            <Stack grow>
              <SearchBox
                label="Search documents"
                value={query}
                onChange={setQuery}
              />
            </Stack>
            <IconButton
              icon={SquareCheck}
              label={chosen ? 'Stop selecting' : 'Select'}
              onPress={() => setChosen(chosen ? null : new Set())}
            />
          </Row>
        </Tools>
      )}
      <UploadSummary onPress={() => navigation.navigate('Uploads')} />
    </Stack>
  );

  const empty = documents.length ? (
    <BlankState
      message="No document matches."
      action={{
        label: 'Show all',
        variant: 'outline',
        onPress: () => {
          setFilter('all');
          setQuery('');
        },
      }}
    />
  ) : (
    <BlankState
      icon={Camera}
      title="No documents yet"
      message={
        canChange('work') &&
        'Take a photo, or add a file or a note. It works with no signal.'
      }
    />
  );

  const bar = chosen ? (
    <SelectionBar
      documents={shown.filter(isChosen)}
      {...{jobId, roomy}}
      onAll={() => setChosen(new Set(shown.map(({id}) => id)))}
      onDone={() => setChosen(null)}
    />
  ) : (
    canChange(jobId ? 'work' : 'runJobs') && <CaptureBar place={place} />
  );

  return (
    <JobTabBody scroll={false} footer={bar}>
      <Stack grow onLayout={onLayout}>
        <List
          data={rows}
          gap={6}
          getItemType={typeOfRow}
          onRefresh={refresh}
          {...{renderRow, header, footer, empty}}
        />
      </Stack>
    </JobTabBody>
  );
};

export const JobDocumentsTab = ({job}) => <DocumentBrowser jobId={job.id} />;

const HEADER = {marginTop: -6, marginBottom: -8};
const SEARCH = {width: 280};
const DAY = {paddingTop: 6};
const CARD = {paddingTop: 4};
