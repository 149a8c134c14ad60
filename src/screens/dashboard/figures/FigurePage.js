// The rows behind one figure, under the total that they sum to.
import {useMemo} from 'react';
import {useNavigation} from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import styled from 'styled-components/native';
import {JobStatusPill} from '~components/jobs/JobStatusPill';
import {
  BlankState,
  Card,
  Chips,
  FittedFigure,
  List,
  Page,
  Row,
  Stack,
  Text,
  Touch,
  UnsentPill,
} from '~components/kit';
import {useAccount} from '~hooks/useAccount';
import {useLayout} from '~hooks/useLayout';
import {useIsUnsent, useTables} from '~hooks/useRecords';
import {NoInvoiceNeeded} from '~screens/billing/NoInvoiceNeeded';
import {countOf} from '~utils/countOf';
import {FixButton} from '../FixButton';
import {abilityToSee, FIGURE_LISTS} from './lists';
import {periodText} from './periodText';
import {useFigureContext} from './useFigures';

const FigureRow = ({row, list, context}) => {
  const navigation = useNavigation();
  const {readOnly} = useAccount();
  const {fontScale} = useLayout();
  const unsent = useIsUnsent(row.record.id);
  const {title, facts, workings, alert, status, opens, edits, fix} = list.look(
    row,
    context,
  );
  const place = (!readOnly && edits) || opens;
  const press = place && {
    as: Touch,
    onPress: () => navigation.navigate(...place),
  };
  return (
    <Card padding={12}>
      <Row wrap>
        <Words {...press} style={{flexBasis: 140 * fontScale}}>
          <Text variant="strong">{title}</Text>
          <Text variant="small" color="muted">
            {facts.filter(Boolean).join(' · ')}
          </Text>
          {!!workings && (
            <Text variant="small" color="muted">
              {workings}
            </Text>
          )}
          {!!alert && (
            <Text variant="label" color="danger">
              {alert}
            </Text>
          )}
          {unsent && (
            <Row>
              <UnsentPill />
            </Row>
          )}
        </Words>
        <Ending gap={4} align="flex-end">
          {!!row.amount && (
            <Text testID="row-amount" variant="strong">
              {context.money(row.amount)}
            </Text>
          )}
          {!!status && <JobStatusPill status={status} />}
          {fix && !readOnly && <FixButton fix={fix} />}
        </Ending>
      </Row>
      {fix?.mayBeWaived && !readOnly && (
        <NoInvoiceNeeded jobId={row.record.id} style={UNDER_ROW} />
      )}
    </Card>
  );
};

// An empty part has no chip.
const chipsBeside = (list, tables, context) =>
  Object.entries(FIGURE_LISTS)
    .filter(([, {family}]) => family === list.family)
    .flatMap(([value, other], index) => {
      const {length} = other.select(tables, context).rows;
      return length || !index || other === list
        ? {value, label: `${other.chip} (${length})`}
        : [];
    });

const FigureRows = ({name, list}) => {
  const navigation = useNavigation();
  const tables = useTables();
  const basics = useFigureContext();
  const context = useMemo(() => ({...basics, tables}), [basics, tables]);
  const {rows, total} = list.select(tables, basics);
  const count = countOf(rows.length, list.noun);

  return (
    <Page
      title={list.title}
      subtitle={
        list.periodOf ? periodText(list.periodOf(basics.today)) : list.about
      }
      scroll={false}>
      <List
        data={rows}
        keyExtractor={row => row.record.id}
        gap={8}
        header={
          <>
            {!!list.family && (
              <Chips
                wrap
                label="Show"
                value={name}
                onChange={value => navigation.setParams({name: value})}
                options={chipsBeside(list, tables, basics)}
              />
            )}
            <Card label="Total" fill="band">
              <Stack gap={0}>
                {!!total && (
                  <Text variant="small" color="muted">
                    Total of {count}
                  </Text>
                )}
                <FittedFigure>
                  {total ? basics.money(total) : count}
                </FittedFigure>
              </Stack>
            </Card>
          </>
        }
        renderRow={row => <FigureRow {...{row, list, context}} />}
        empty={
          <BlankState
            icon={CircleCheck}
            title="Nothing here"
            action={{
              label: 'Go back',
              variant: 'outline',
              onPress: navigation.goBack,
            }}
          />
        }
      />
    </Page>
  );
};

export const FigurePage = ({route, navigation}) => {
  const {can} = useAccount();
  const {name} = route.params;
  const list = Object.hasOwn(FIGURE_LISTS, name) && FIGURE_LISTS[name];
  return list && can(abilityToSee(name)) ? (
    <FigureRows name={name} list={list} />
  ) : (
    <Page title="No access">
      <BlankState
        icon={Lock}
        title={list ? 'Not available for your role' : 'This link leads nowhere'}
        action={{label: 'Go back', onPress: navigation.goBack}}
      />
    </Page>
  );
};

const UNDER_ROW = {alignSelf: 'flex-start', margin: -12, marginTop: -10};

const Words = styled.View`
  flex-grow: 1;
  flex-shrink: 1;
  align-self: stretch;
  min-height: 44px;
  justify-content: center;
`;

const Ending = styled(Stack)`
  max-width: 100%;
  margin-left: auto;
`;
