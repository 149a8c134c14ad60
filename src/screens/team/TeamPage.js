// The team: seats against the plan's limit, and each member.
import {useState} from 'react';
import Plus from 'lucide-react-native/icons/plus';
import {
  Button,
  HeaderButton,
  List,
  Page,
  ProgressBar,
  Text,
  TitledCard,
} from '~components/kit';
import {ROLES} from '~domain/records/permissions';
import {useAccount} from '~hooks/useAccount';
import {useRefresh} from '~hooks/useSyncStatus';
import {useSeats, useTeam} from '~hooks/useTeam';
import {InviteSheet} from './InviteSheet';
import {MemberCard, STANDINGS} from './MemberCard';
import {MemberMenu} from './MemberMenu';
import {RemoveSheet} from './RemoveSheet';
import {useSeatPrompt} from './useSeatPrompt';
import {seatsText} from './wording';

const ORDER = Object.keys(STANDINGS);

const byStanding = (a, b) =>
  ORDER.indexOf(a.standing) - ORDER.indexOf(b.standing) ||
  ROLES.indexOf(a.role) - ROLES.indexOf(b.role) ||
  a.name.localeCompare(b.name);

const SeatsCard = ({seats: {taken, limit}, link}) => (
  <TitledCard title="Seats" link={link}>
    <Text variant="strong">{seatsText({taken, limit})}</Text>
    {limit !== Infinity && (
      <ProgressBar label="Seats used" value={Math.min(1, taken / limit)} />
    )}
    <Text variant="small" color={taken > limit ? 'warning' : 'muted'}>
      {taken > limit
        ? 'Everyone stays, but nobody can be invited until a seat is free.'
        : 'Each member and each pending invite takes a seat.'}
    </Text>
  </TitledCard>
);

export const TeamPage = ({navigation}) => {
  const {member, business, can, canChange} = useAccount();
  const refresh = useRefresh();
  const team = useTeam().sort(byStanding);
  const seats = useSeats();
  const promptForSeat = useSeatPrompt();
  const [{Panel, person}, setOpened] = useState({});
  const editable = canChange('manageTeam');

  const invite = former =>
    seats.full
      ? promptForSeat()
      : setOpened({Panel: InviteSheet, person: former});

  const open = chosen =>
    chosen.standing === 'removed'
      ? invite(chosen)
      : setOpened({Panel: MemberMenu, person: chosen});

  const renderRow = each => {
    const isYou = each.id === member.id;
    const changeable = editable && !isYou && each.role !== 'owner';
    const onPress = changeable ? () => open(each) : undefined;
    return <MemberCard person={each} isYou={isYou} onPress={onPress} />;
  };

  return (
    <Page
      title="Team"
      subtitle={business.name}
      scroll={false}
      maxWidth={640}
      actions={
        editable && (
          <HeaderButton
            main
            icon={Plus}
            label="Invite someone"
            onPress={() => invite()}
          />
        )
      }>
      <List
        data={team}
        renderRow={renderRow}
        onRefresh={refresh}
        header={
          <SeatsCard
            seats={seats}
            link={
              can('manageSubscription') && {
                label: 'See plans',
                onPress: () => navigation.navigate('Subscription'),
              }
            }
          />
        }
        footer={
          editable && team.length === 1 ? (
            <Button
              label="Invite your first team member"
              onPress={() => invite()}
            />
          ) : null
        }
      />
      {Panel && (
        <Panel
          person={person}
          onClose={() => setOpened({})}
          onCorrect={() => setOpened({Panel: InviteSheet, person})}
          onRemove={() => setOpened({Panel: RemoveSheet, person})}
        />
      )}
    </Page>
  );
};
