// One plan, on a coloured lip.
import CircleCheck from 'lucide-react-native/icons/circle-check';
import styled from 'styled-components/native';
import {Button, Card, Divider, Icon, Pill, Row, Text} from '~components/kit';
import {isPositive} from '~domain/money/money';
import {PLAN_PERIODS, yearlySavingOf} from '~domain/subscription/plans';
import {useMoney} from '~hooks/useMoney';
import {useLook} from '~theme';

const usersText = seats => {
  if (seats === Infinity) {
    return 'Unlimited users';
  }
  return seats === 1 ? 'One user' : `Up to ${seats} users in total`;
};

export const PlanOffer = ({offer, period, current, grow, ...button}) => {
  const {name, seats, prices} = offer;
  const {amount, currency, text} = prices[period];
  const {colors} = useLook();
  const money = useMoney();
  const saving =
    prices.monthly && prices.yearly
      ? yearlySavingOf({
          monthly: prices.monthly.amount,
          yearly: prices.yearly.amount,
        })
      : '0';
  const lip = {backgroundColor: current ? colors.accent : colors.primary};
  return (
    <Lip style={[lip, grow && GROW]}>
      <Card label={`${name} plan`} padding={16} gap={10} style={FACE}>
        <Row spread wrap>
          <Text role="heading" aria-level={2} variant="subheading">
            {name}
          </Text>
          {current && <Pill label="Your plan" tone="success" />}
        </Row>
        <Text variant="display">
          {text ?? money(amount, {currency})}
          <Text color="muted"> a&nbsp;{PLAN_PERIODS[period].unit}</Text>
        </Text>
        {period === 'yearly' && isPositive(saving) && (
          <Text variant="small" color="success">
            Saves {money(saving, {currency})} a year
          </Text>
        )}
        <Divider />
        {[usersText(seats), 'Every feature'].map(line => (
          <Row key={line}>
            <Icon icon={CircleCheck} size={18} color="marker" />
            <Text grow>{line}</Text>
          </Row>
        ))}
        {!current && (
          <Button variant="primary" label={`Choose ${name}`} {...button} />
        )}
      </Card>
    </Lip>
  );
};

const GROW = {flex: 1};
const FACE = {flexGrow: 1, borderRadius: 16};

const Lip = styled.View`
  padding-bottom: 6px;
  border-radius: 18px;
`;
