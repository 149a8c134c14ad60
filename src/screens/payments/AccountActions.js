// What can be done about a customer's balance, on their page.
import {useNavigation} from '@react-navigation/native';
import {Button, Row} from '~components/kit';
import {useAccount} from '~hooks/useAccount';

export const AccountActions = ({id, owes}) => {
  const {navigate} = useNavigation();
  const editable = useAccount().canChange('billing');
  return (
    <Row wrap align="stretch">
      {owes && editable && (
        <Button
          grow
          label="Receive payment"
          onPress={() => navigate('ReceivePayment', {customerId: id})}
        />
      )}
      <Button
        grow
        variant="outline"
        label="Statement"
        onPress={() => navigate('Statement', {id})}
      />
    </Row>
  );
};
