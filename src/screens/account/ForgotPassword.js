// Asks for a link with which to choose a new password.
import {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import {OwnEmailField} from '~components/account/accountFields';
import {Banner, Button, Form} from '~components/kit';
import {emailOnlySchema} from '~domain/schemas/accounts';
import {useAccountActions} from '~hooks/useAccount';
import {AccountFrame, SendToServer} from './AccountFrame';

export const ForgotLink = ({email}) => {
  const navigation = useNavigation();
  return (
    <Button
      variant="link"
      label="Forgot password"
      onPress={() => navigation.navigate('ForgotPassword', {email})}
    />
  );
};

export const ForgotPassword = ({navigation, route}) => {
  const account = useAccountActions();
  const {email = ''} = route.params ?? {};
  const [sentTo, setSentTo] = useState(null);
  const send = async values => {
    setSentTo(null);
    await account.forgot(values);
    setSentTo(values.email.trim());
  };
  return (
    <AccountFrame
      icon={KeyRound}
      title="Forgot your password?"
      message="We will email you a link to choose a new one."
      below={
        <Button
          variant="link"
          label="Back"
          onPress={() => navigation.goBack()}
        />
      }>
      <Form initialValues={{email}} schema={emailOnlySchema} onSubmit={send}>
        <OwnEmailField submitOnEnter />
        {!!sentTo && (
          <Banner
            tone="success"
            message={`If ${sentTo} has an account, a link is on its way. It works for an hour.`}
          />
        )}
        <SendToServer label={sentTo ? 'Send again' : 'Send link'} />
      </Form>
    </AccountFrame>
  );
};
