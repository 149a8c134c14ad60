// Where this month's profit is heading.
import {memo} from 'react';
import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import styled from 'styled-components/native';
import {Card, FittedFigure, Icon, Row, Text} from '~components/kit';
import {subtract, ZERO} from '~domain/money/money';
import {useLayout} from '~hooks/useLayout';
import {useMoney} from '~hooks/useMoney';
import {steadyFrame} from '~hooks/useSteady';
import {paint} from '~theme';
import {selectProjection} from '../figures/projection';
import {useFigureContext, useSummary} from '../figures/useFigures';
import {ProfitTrend} from './ProfitTrend';

const DIGIT_WIDTH = 14;

const headlinesOf = (tables, context) => {
  const {profit, projectedProfit} = selectProjection(tables, context);
  return {profit, projectedProfit};
};

const Key = steadyFrame(({color, children}) => (
  <KeyRow gap={5}>
    <Dot $color={color} />
    <KeyText variant="caption" color="muted">
      {children}
    </KeyText>
  </KeyRow>
));

const TREND = <ProfitTrend />;

const HOW_IT_ADDS_UP = (
  <Row gap={2}>
    <Text variant="small" color="muted">
      How it adds up
    </Text>
    <Icon icon={ChevronRight} size={14} color="muted" />
  </Row>
);

const Projection = memo(({profit, projectedProfit}) => {
  const navigation = useNavigation();
  const {fontScale} = useLayout();
  const money = useMoney();
  const figure = money(projectedProfit);
  const soFar = `${money(profit)} so far`;
  const toCome = `${money(subtract(projectedProfit, profit))} to come`;
  return (
    <Card
      gap={6}
      label={`Projected profit, ${figure}. How it adds up: ${soFar}, ${toCome}`}
      onPress={() => navigation.navigate('Projection')}>
      <Row wrap align="flex-start" gap={0}>
        <Headline style={{flexBasis: figure.length * DIGIT_WIDTH * fontScale}}>
          <Text variant="small" color="muted">
            Projected profit
          </Text>
          <FittedFigure color={projectedProfit < 0 ? 'danger' : 'text'}>
            {figure}
          </FittedFigure>
        </Headline>
        {HOW_IT_ADDS_UP}
      </Row>
      {(profit !== ZERO || projectedProfit !== ZERO) && (
        <>
          {TREND}
          <Row spread wrap gap={2}>
            <Key color="primary">{soFar}</Key>
            <Key color="marker">{toCome}</Key>
          </Row>
        </>
      )}
    </Card>
  );
});

export const ProjectionCard = () => (
  <Projection {...useSummary(headlinesOf, useFigureContext())} />
);

const Headline = styled.View`
  flex-grow: 1;
  flex-shrink: 1;
`;

const KeyRow = styled(Row)`
  max-width: 100%;
`;

const KeyText = styled(Text)`
  flex-shrink: 1;
`;

const Dot = styled.View`
  width: 8px;
  height: 8px;
  border-radius: 4px;
  background-color: ${props => paint(props.$color)(props)};
`;
