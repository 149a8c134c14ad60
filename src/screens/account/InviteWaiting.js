// Stands before Business setup for someone who has been invited, since an owner can join no other team.
import {Button, Text} from '~components/kit';
import {InviteFrame} from './AccountFrame';
import {WithoutBusiness} from './WithoutBusiness';

export const InviteWaiting = ({invite, onPassOver}) => (
  <InviteFrame invite={invite} below={<WithoutBusiness />}>
    <Text align="center">
      Open the link in your invite email to join. This screen then moves on by
      itself.
    </Text>
    <Button
      variant="link"
      label="Set up my own business instead"
      onPress={onPassOver}
    />
  </InviteFrame>
);
