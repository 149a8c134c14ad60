// A tab's list of customers, jobs or invoices: search, filters, and on a wide
// screen the chosen record beside it. The route's `id` says which that is.
import {
  createContext,
  createElement,
  memo,
  use,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import {useNavigation, useRoute} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import {
  BlankState,
  Chips,
  HeaderButton,
  List,
  Page,
  SearchBox,
  Stack,
  TwoPane,
} from '~components/kit';
import {LIMITS} from '~domain/limits';
import {useLayout} from '~hooks/useLayout';
import {useSteady} from '~hooks/useSteady';
import {useRefresh} from '~hooks/useSyncStatus';
import {OlderRecords} from './OlderRecords';
import {RECORD_SCREENS} from './recordScreens';

// Not a transition: a phone's field shows the letter by itself, so that would only hold back the rows.
const Search = ({onSearch, ...box}) => {
  const [typed, setTyped] = useState('');
  const type = text => {
    setTyped(text);
    onSearch(text.trim());
  };
  return (
    <SearchBox maxLength={LIMITS.name} value={typed} onChange={type} {...box} />
  );
};

// What a key in the search changes. Only the parts that read it are drawn again.
const Found = createContext(null);

const Filter = () => <Chips {...use(Found).filter} />;

const Empty = () => {
  const {older, empty} = use(Found);
  return !older?.loading && empty;
};

const Older = () => {
  const {kind, older} = use(Found);
  return older && <OlderRecords {...{kind, older}} />;
};

const EMPTY = <Empty />;
const OLDER = <Older />;
const SteadyList = memo(List);

// New results start at the top. Until they are scrolled, only the rows in view
// are drawn, since the next key would replace the others unseen.
const useNewResults = (query, filter) => {
  const ref = useRef(null);
  const results = useMemo(() => ({query, filter}), [query, filter]);
  const [scrolled, setScrolled] = useState(results);
  useEffect(() => {
    ref.current?.scrollToOffset({offset: 0, animated: false});
  }, [results]);
  return {
    ref,
    drawsAhead: scrolled === results,
    // Spare rows are drawn too, and scrolling needs only one.
    maxItemsInRecyclePool: 1,
    onScroll: useSteady(({nativeEvent}) => {
      if (nativeEvent.contentOffset.y > 0) {
        setScrolled(results);
      }
    }),
  };
};

const Rows = ({chosenId, onOpen}) => {
  const {records, query, filter, header, older, tile} = use(Found);
  const renderRow = useCallback(
    record =>
      createElement(tile, {record, onOpen, selected: record.id === chosenId}),
    [tile, chosenId, onOpen],
  );
  return (
    <SteadyList
      {...useNewResults(query, filter.value)}
      gap={10}
      data={records}
      onRefresh={useRefresh()}
      renderRow={renderRow}
      header={header}
      empty={EMPTY}
      footer={older && OLDER}
    />
  );
};

const Frame = memo(
  ({kind, subtitle, onAdd, onSearch, searchesIn, detail: Detail}) => {
    const {list, screen, icon, add, choose} = RECORD_SCREENS[kind];
    const {navigate, setParams} = useNavigation();
    const {params} = useRoute();
    const {wide, short} = useLayout();
    const chosenId = wide && params?.id;
    const oneLine = short && !wide;
    const open = useCallback(
      id => (wide ? setParams({id}) : navigate(screen, {id})),
      [wide, screen, setParams, navigate],
    );

    const listPage = (
      <Page
        scroll={false}
        title={list}
        subtitle={subtitle}
        actions={
          onAdd && <HeaderButton main icon={Plus} label={add} onPress={onAdd} />
        }
        toolbar={
          <Stack gap={8} style={oneLine && SIDE_BY_SIDE}>
            <Stack style={oneLine && NARROW}>
              <Search
                label={`Search ${kind}`}
                placeholder={searchesIn}
                onSearch={onSearch}
              />
            </Stack>
            <Filter />
          </Stack>
        }>
        <Rows chosenId={chosenId} onOpen={open} />
      </Page>
    );

    return (
      <TwoPane
        list={listPage}
        detail={
          chosenId && (
            <Detail
              key={chosenId}
              id={chosenId}
              onDeleted={() => setParams({id: undefined})}
            />
          )
        }
        placeholder={
          <Page>
            <BlankState icon={icon} message={choose} />
          </Page>
        }
      />
    );
  },
);

// `tile` is a memoised component that gets `{record, selected, onOpen(id)}`.
// `detail` is one that gets `{id, onDeleted}`. `filter` holds the props of Chips.
export const RecordBrowser = ({
  query,
  filter,
  records,
  older,
  empty,
  header,
  tile,
  onAdd,
  ...frame
}) => {
  const add = useSteady(onAdd);
  return (
    <Found
      value={{
        kind: frame.kind,
        query,
        filter,
        records,
        older,
        empty,
        header,
        tile,
      }}>
      <Frame {...frame} onAdd={onAdd && add} />
    </Found>
  );
};

const SIDE_BY_SIDE = {flexDirection: 'row', alignItems: 'center'};
const NARROW = {width: 280};
