// Where this month's profit is heading.
import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {Card, FittedFigure, Icon, Row, Text} from '~components/kit';
import {subtract} from '~domain/money';
import {useFigureContext, useProjection} from '../figures/useFigures';

export const ProjectionCard = () => {
  const navigation = useNavigation();
  const context = useFigureContext();
  const {money} = context;
  const {profit, projectedProfit} = useProjection(context);
  return (
    <Card
      gap={0}
      label={`Projected profit, ${money(projectedProfit)}. How it adds up`}
      onPress={() => navigation.navigate('Projection')}>
      <Row spread wrap gap={0}>
        <Text variant="small" color="muted">
          Projected profit
        </Text>
        <Row gap={2}>
          <Text variant="small" color="muted">
            How it adds up
          </Text>
          <Icon icon={ChevronRight} size={14} color="muted" />
        </Row>
      </Row>
      <FittedFigure color={projectedProfit < 0 ? 'danger' : 'text'}>
        {money(projectedProfit)}
      </FittedFigure>
      <Text variant="caption" color="muted">
        {money(profit)} so far, {money(subtract(projectedProfit, profit))} to
        come
      </Text>
    </Card>
  );
};
