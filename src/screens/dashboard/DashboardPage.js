// The first screen after signing in.
import {Card, Page, Text} from '~components/kit';
import {useAccount} from '~hooks/useAccount';

export const DashboardPage = () => {
  const {business, member} = useAccount();
  return (
    <Page title="Dashboard" subtitle={business.name}>
      <Card>
        <Text>Signed in as {member.name}.</Text>
      </Card>
    </Page>
  );
};
