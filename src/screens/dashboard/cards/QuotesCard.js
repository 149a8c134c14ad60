// What is out for an answer, and what was won this month. Gone until the business has a quote.
import {useNavigation} from '@react-navigation/native';
import styled from 'styled-components/native';
import {FittedFigure, Row, Text, TitledCard, Touch} from '~components/kit';
import {useView} from '~hooks/useRecords';
import {countOf} from '~utils/countOf';
import {useFigure, useFigureContext} from '../figures/useFigures';

const Figure = ({name, label}) => {
  const {navigate} = useNavigation();
  const context = useFigureContext();
  const {count: quotes, total} = useFigure(name, context);
  const [value, count] = [context.money(total), countOf(quotes, 'quote')];
  return (
    <Half
      label={`${label}, ${value}, ${count}`}
      onPress={() => navigate('Figure', {name})}>
      <Text variant="small" color="muted">
        {label}
      </Text>
      <FittedFigure>{value}</FittedFigure>
      <Text variant="caption" color="muted">
        {count}
      </Text>
    </Half>
  );
};

export const QuotesCard = () => {
  const {navigate} = useNavigation();
  const isUsed = useView(({tables}) => tables.quotes.all.length > 0);
  return (
    isUsed && (
      <TitledCard
        title="Quotes"
        link={{label: 'All quotes', onPress: () => navigate('Quotes')}}>
        <Row gap={12} align="flex-end">
          <Figure name="quotesWaiting" label="Waiting" />
          <Figure name="quotesAccepted" label="Accepted this month" />
        </Row>
      </TitledCard>
    )
  );
};

const Half = styled(Touch)`
  flex: 1;
  min-width: 0;
`;
