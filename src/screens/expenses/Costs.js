// Expenses with their receipts and totals: a job's Costs tab, and the list on Expenses.
import {useMemo} from 'react';
import {useNavigation} from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import {BilledPill} from '~components/billing/BilledPill';
import {Thumbnail} from '~components/documents/Thumbnail';
import {useFileStanding} from '~components/documents/useFileStanding';
import {useShortDates} from '~components/documents/useShortDates';
import {JobTabBody} from '~components/jobs/JobTabBody';
import {
  BlankState,
  Button,
  Card,
  Divider,
  IconTile,
  List,
  Row,
  Stack,
  Text,
  UnsentPill,
  ValueLine,
} from '~components/kit';
import {sumAmounts} from '~domain/money/money';
import {EXPENSE_CATEGORY_NAMES} from '~domain/records/expenses/kind';
import {useAccount} from '~hooks/useAccount';
import {useCapture} from '~hooks/useCapture';
import {useTextRoom} from '~hooks/useLayout';
import {useMoney} from '~hooks/useMoney';
import {useIsUnsent, useRecord, useRelated} from '~hooks/useRecords';

const AT_END = {marginLeft: 'auto'};

const totalOf = expenses => sumAmounts(expenses.map(({amount}) => amount));
const orderOf = ({date, createdAt}) => `${date}${createdAt}`;

// In words, since "Failed" beside an amount would read as the expense having failed.
const ReceiptStanding = ({receipt}) => {
  const {pill, phrase, elsewhere} = useFileStanding(receipt);
  return (
    pill && (
      <Text variant="caption" color={pill.tone}>
        {elsewhere ? `Receipt: ${phrase}` : `Receipt upload: ${pill.label}`}
      </Text>
    )
  );
};

const ExpenseCard = ({expense, withJob}) => {
  const navigation = useNavigation();
  const money = useMoney();
  const {canChange, memberId} = useAccount();
  const {shortDay} = useShortDates();
  const spender = useRecord('members', expense.createdBy);
  const receipt = useRecord('documents', expense.documentId);
  const job = useRecord('jobs', withJob && expense.jobId);
  const isUnsent = useIsUnsent(expense.id);
  const room = useTextRoom(90);
  const category = EXPENSE_CATEGORY_NAMES[expense.category];
  const title = expense.note || category;
  const edit = () => navigation.navigate('ExpenseForm', {id: expense.id});
  const see =
    receipt && (() => navigation.navigate('Document', {id: receipt.id}));
  return (
    <Card padding={12} onPress={canChange('work') ? edit : see}>
      <Row wrap gap={12}>
        {receipt ? (
          <Thumbnail document={receipt} size={48} />
        ) : (
          <IconTile icon={Wallet} size={48} />
        )}
        <Stack gap={0} style={room}>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="small" color="muted">
            {[
              expense.note && category,
              expense.amount.startsWith('-') && 'Return',
              shortDay(expense.date),
              expense.createdBy !== memberId && spender?.name,
              !receipt &&
                (expense.documentId ? 'Receipt with the office' : 'No receipt'),
            ]
              .filter(Boolean)
              .join(' · ')}
          </Text>
          {withJob && (
            <Text variant="small" color="muted" numberOfLines={1}>
              {job?.title ?? (expense.jobId ? 'An earlier job' : 'No job')}
            </Text>
          )}
          {receipt && <ReceiptStanding receipt={receipt} />}
        </Stack>
        <Stack gap={2} align="flex-end" style={AT_END}>
          <Text variant="strong">{money(expense.amount)}</Text>
          <BilledPill work={expense} />
          {isUnsent && <UnsentPill />}
        </Stack>
      </Row>
    </Card>
  );
};

const Totals = ({expenses}) => {
  const money = useMoney();
  const {can} = useAccount();
  return (
    <Card label="Totals">
      <ValueLine
        strong
        label={can('runJobs') ? 'Total' : 'Your expenses'}
        value={money(totalOf(expenses))}
      />
      <Divider />
      {Object.entries(EXPENSE_CATEGORY_NAMES).map(([category, name]) => {
        const within = expenses.filter(each => each.category === category);
        return (
          within.length > 0 && (
            <ValueLine
              key={category}
              label={name}
              value={money(totalOf(within))}
            />
          )
        );
      })}
    </Card>
  );
};

// With no `jobId` each names its job. A `partial` list has no totals, since they would be wrong.
export const CostList = ({
  jobId,
  expenses: found,
  partial,
  emptyTitle,
  header,
  footer,
}) => {
  const navigation = useNavigation();
  const {canChange} = useAccount();
  const {takeReceipt} = useCapture();
  const expenses = useMemo(
    () =>
      [...found].sort((left, right) =>
        orderOf(left) < orderOf(right) ? 1 : -1,
      ),
    [found],
  );
  const bar = canChange('work') && (
    <Row wrap align="stretch">
      <Button
        grow
        variant="main"
        icon={Camera}
        label="Receipt"
        onPress={() => takeReceipt(jobId)}
      />
      <Button
        grow
        variant="outline"
        icon={Plus}
        label="Expense"
        onPress={() => navigation.navigate('ExpenseForm', jobId ? {jobId} : {})}
      />
    </Row>
  );
  return (
    <JobTabBody scroll={false} footer={bar}>
      <List
        data={expenses}
        gap={10}
        renderRow={expense => (
          <ExpenseCard expense={expense} withJob={!jobId} />
        )}
        header={
          <>
            {header}
            {expenses.length > 0 && !partial && <Totals expenses={expenses} />}
          </>
        }
        footer={footer}
        empty={
          partial ? null : (
            <BlankState
              icon={Wallet}
              title={emptyTitle}
              message={
                bar && 'Snap a receipt, or add an expense that has none.'
              }
            />
          )
        }
      />
    </JobTabBody>
  );
};

export const JobCostsTab = ({job}) => (
  <CostList
    jobId={job.id}
    expenses={useRelated('expenses', 'jobId', job.id)}
    emptyTitle="No expenses yet"
  />
);
