// Rows behind a figure, under their total. `look` is one of rowLooks.js, and `context` what it takes.
import {useNavigation} from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import styled from 'styled-components/native';
import {JobStatusPill} from '~components/jobs/JobStatusPill';
import {
  BlankState,
  Card,
  FittedFigure,
  List,
  Row,
  Stack,
  Text,
  Touch,
  UnsentPill,
} from '~components/kit';
import {useAccount} from '~hooks/useAccount';
import {useTextRoom} from '~hooks/useLayout';
import {useIsUnsent} from '~hooks/useRecords';
import {NoInvoiceNeeded} from '~screens/billing/NoInvoiceNeeded';
import {LastReminded} from '~screens/chasing/LastReminded';
import {countOf} from '~utils/countOf';
import {FixButton} from '../FixButton';

const FigureRow = ({row, look, context}) => {
  const navigation = useNavigation();
  const {readOnly} = useAccount();
  const room = useTextRoom(140);
  const unsent = useIsUnsent(row.record.id);
  const {title, facts, workings, alert, status, opens, edits, fix, chased} =
    look(row, context);
  const place = (!readOnly && edits) || opens;
  const press = place && {
    as: Touch,
    onPress: () => navigation.navigate(...place),
  };
  return (
    <Card padding={12}>
      <Row wrap>
        <Words {...press} style={room}>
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
      {!!chased?.reminder && <LastReminded invoice={chased} />}
      {fix?.mayBeWaived && !readOnly && (
        <NoInvoiceNeeded jobId={row.record.id} style={UNDER_ROW} />
      )}
    </Card>
  );
};

export const FigureList = ({
  rows,
  count = rows.length,
  total,
  noun,
  look,
  context,
  header,
  footer,
}) => {
  const navigation = useNavigation();
  const counted = countOf(count, noun);
  return (
    <List
      data={rows}
      keyExtractor={row => row.record.id}
      gap={8}
      header={
        <>
          {header}
          <Card label="Total" fill="band">
            <Stack gap={0}>
              {!!total && (
                <Text variant="small" color="muted">
                  Total of {counted}
                </Text>
              )}
              <FittedFigure>
                {total ? context.money(total) : counted}
              </FittedFigure>
            </Stack>
          </Card>
        </>
      }
      renderRow={row => <FigureRow {...{row, look, context}} />}
      footer={footer}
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
  );
};

const UNDER_ROW = {alignSelf: 'flex-start', margin: -12, marginTop: -10};

const Words = styled.View`
  align-self: stretch;
  min-height: 44px;
  justify-content: center;
`;

const Ending = styled(Stack)`
  max-width: 100%;
  margin-left: auto;
`;
