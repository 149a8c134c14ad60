// A tab's list of customers, jobs or invoices: search, filters, and on a wide
// screen the chosen record beside it. The route's `id` says which that is.
import {startTransition, useCallback, useEffect, useRef, useState} from 'react';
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
import {useRefresh} from '~hooks/useSyncStatus';
import {OlderRecords} from './OlderRecords';
import {RECORD_SCREENS} from './recordScreens';

// The typed text stays here, so that a letter shows before the list is redrawn.
const Search = ({onSearch, ...box}) => {
  const [typed, setTyped] = useState('');
  const type = text => {
    setTyped(text);
    startTransition(() => onSearch(text.trim()));
  };
  return (
    <SearchBox maxLength={LIMITS.name} value={typed} onChange={type} {...box} />
  );
};

// `tile` is a memoised component that gets `{record, selected, onOpen(id)}`.
// `detail` is one that gets `{id, onDeleted}`. `filter` holds the props of Chips.
export const RecordBrowser = ({
  kind,
  subtitle,
  onAdd,
  query,
  onSearch,
  searchesIn,
  filter,
  records,
  older,
  empty,
  header,
  tile: Tile,
  detail: Detail,
}) => {
  const {list, screen, icon, add, choose} = RECORD_SCREENS[kind];
  const {navigate, setParams} = useNavigation();
  const {params} = useRoute();
  const refresh = useRefresh();
  const {wide, short} = useLayout();
  const chosenId = wide && params?.id;
  const oneLine = short && !wide;
  const open = useCallback(
    id => (wide ? setParams({id}) : navigate(screen, {id})),
    [wide, screen, setParams, navigate],
  );

  const rows = useRef(null);
  useEffect(() => {
    rows.current?.scrollToOffset({offset: 0, animated: false});
  }, [query, filter.value]);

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
          <Chips {...filter} />
        </Stack>
      }>
      <List
        ref={rows}
        gap={10}
        data={records}
        extraData={chosenId}
        onRefresh={refresh}
        renderRow={record => (
          <Tile
            record={record}
            selected={record.id === chosenId}
            onOpen={open}
          />
        )}
        header={header}
        empty={!older?.loading && empty}
        footer={older && <OlderRecords {...{kind, older}} />}
      />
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
};

const SIDE_BY_SIDE = {flexDirection: 'row', alignItems: 'center'};
const NARROW = {width: 280};
