// Where to get or change a plan, when this device cannot.
import {Button, Text, TitledCard} from '~components/kit';
import {STORE_NAMES} from '~domain/subscription/plans';
import {writeEmail} from '~native/links';

export const BilledElsewhere = ({store}) => (
  <TitledCard title="Changing your plan">
    <Text>
      You pay through {STORE_NAMES[store]}. Change your plan in the app on a
      device that uses it, so that you do not pay twice.
    </Text>
  </TitledCard>
);

export const NotSoldHere = ({service: {stores, supportEmail}}) => {
  const sellers = stores.map(store => STORE_NAMES[store]).filter(Boolean);
  const operator = `whoever runs this service${supportEmail ? `, at ${supportEmail}` : ''}`;
  return (
    <TitledCard title="Getting a plan">
      <Text>
        {sellers.length
          ? `Subscribe in the app from ${sellers.join(' or ')}. The plan then holds on every device. For help, ask ${operator}.`
          : `This server sells no plans through a store. To get or change one, ask ${operator}.`}
      </Text>
      {!!supportEmail && (
        <Button
          variant="outline"
          label="Write an email"
          onPress={() => writeEmail(supportEmail)}
        />
      )}
    </TitledCard>
  );
};
