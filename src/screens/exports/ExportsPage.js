// A period's sales tax, and the files for the bookkeeper.
import {useState} from 'react';
import {DownloadEverythingRow} from '~components/account/DownloadEverythingRow';
import {Banner, Page, TitledCard} from '~components/kit';
import {periodSchema} from '~domain/schemas/reports';
import {useToday} from '~hooks/useNow';
import {useQueue, useSyncStatus} from '~hooks/useSyncStatus';
import {periodAround, withUnit} from '../reports/periodChoice';
import {PeriodPicker} from '../reports/PeriodPicker';
import {ExportRow} from './ExportRow';
import {SalesTaxCards} from './SalesTaxCards';

const FOR_THE_PERIOD = {
  invoices: 'Each with its tax and balance',
  'invoice-lines': 'Each with its share of discount and tax',
  payments: 'They sum to the revenue',
  expenses: 'With their category and job',
  hours: 'Each time entry',
  payroll: 'By person, day and job, with weekly totals',
  'sales-tax': 'The figures above, by rate',
  quickbooks: 'Import with amounts that exclude tax',
  'quickbooks-credits': 'Returned deposits. Import them with the invoices',
  xero: 'Import with amounts that exclude tax',
};

const WHOLE_LISTS = {
  customers: 'With their sites',
  'price-items': 'With descriptions',
  jobs: 'With their status and quote',
};

// A link may have been typed or cut short.
const periodOfLink = ({from, to} = {}, today) =>
  periodSchema.isValidSync({from, to})
    ? withUnit({from, to})
    : periodAround('month', today);

const Freshness = () => {
  const {offline} = useSyncStatus();
  const {waiting} = useQueue();
  const message = offline
    ? 'The files need a connection.'
    : waiting.length > 0 && 'Unsent work is not in the files yet.';
  return message && <Banner tone="info" message={message} />;
};

export const ExportsPage = ({route}) => {
  const today = useToday();
  const [period, setPeriod] = useState(() => periodOfLink(route.params, today));
  const rowsOf = exports =>
    Object.entries(exports).map(([name, about]) => (
      <ExportRow key={name} {...{name, about, period}} />
    ));
  return (
    <Page
      title="Tax and exports"
      subtitle="For your bookkeeper"
      toolbar={<PeriodPicker period={period} onChange={setPeriod} />}>
      <SalesTaxCards period={period} />
      <Freshness />
      <TitledCard title="Spreadsheets for this period">
        {rowsOf(FOR_THE_PERIOD)}
      </TitledCard>
      <TitledCard title="All your records">
        {rowsOf(WHOLE_LISTS)}
        <DownloadEverythingRow />
      </TitledCard>
    </Page>
  );
};
