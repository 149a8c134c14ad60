// Every quote, by where it stands.
import {useMemo, useState} from 'react';
import FileText from 'lucide-react-native/icons/file-text';
import {BlankState} from '~components/kit';
import {RecordBrowser} from '~components/records/RecordBrowser';
import {stateOf} from '~domain/quotes/standing';
import {useAccount} from '~hooks/useAccount';
import {useToday} from '~hooks/useNow';
import {useOlderMatches} from '~hooks/useOlderMatches';
import {useTable} from '~hooks/useRecords';
import {countOf} from '~utils/countOf';
import {newestFirst, searchInvoices} from '~utils/invoiceLists';
import {QuoteCard} from './QuoteCard';
import {QuoteView} from './QuoteView';

// By state. `older` asks the server for those whose jobs this device no longer holds.
const FILTERS = {
  all: {label: 'All', older: {}, none: 'No quotes yet'},
  sent: {label: 'Waiting', none: 'No quote is waiting for an answer'},
  accepted: {
    label: 'Accepted',
    older: {status: 'accepted'},
    none: 'No accepted quotes yet',
  },
  draft: {label: 'Draft', none: 'No drafts'},
  expired: {
    label: 'Expired',
    older: {status: 'sent'},
    none: 'No expired quotes',
  },
  declined: {
    label: 'Declined',
    older: {status: 'declined'},
    none: 'No declined quotes',
  },
};

const useQuotesByState = query => {
  const {all} = useTable('quotes');
  const customers = useTable('customers');
  const jobs = useTable('jobs');
  const today = useToday();
  const sorted = useMemo(() => newestFirst(all), [all]);
  return useMemo(() => {
    const found = searchInvoices(sorted, {customers, jobs}, query);
    const byState = {all: found};
    for (const quote of found) {
      (byState[stateOf(quote, today)] ??= []).push(quote);
    }
    return byState;
  }, [sorted, customers, jobs, query, today]);
};

const NONE = [];

export const QuoteList = ({route, navigation}) => {
  const asked = route.params?.filter;
  const shown = Object.hasOwn(FILTERS, asked) ? asked : 'all';
  const [query, setQuery] = useState('');
  const byState = useQuotesByState(query);
  const {older} = useOlderMatches('quotes', FILTERS[shown].older, query);
  const onAdd =
    useAccount().canChange('billing') &&
    (() => navigation.navigate('QuoteEditor'));
  const inState = state => byState[state] ?? NONE;

  return (
    <RecordBrowser
      kind="quotes"
      subtitle={`${countOf(inState('sent').length, 'quote')} waiting`}
      searchesIn="Number, customer or job"
      filter={{
        label: 'Show',
        options: Object.entries(FILTERS).map(([value, each]) => ({
          value,
          label: each.label,
          count: each.older ? undefined : inState(value).length,
        })),
        value: shown,
        onChange: filter => navigation.setParams({filter}),
      }}
      records={inState(shown)}
      tile={QuoteCard}
      detail={QuoteView}
      empty={
        query ? (
          <BlankState
            icon={FileText}
            message={`No quote here matches “${query}”.`}
          />
        ) : (
          <BlankState
            icon={FileText}
            title={FILTERS[shown].none}
            action={onAdd && {label: 'Write a quote', onPress: onAdd}}
          />
        )
      }
      onSearch={setQuery}
      {...{query, older, onAdd}}
    />
  );
};
