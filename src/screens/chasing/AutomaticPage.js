// The rules, and each customer's and contract's next mail or invoice, by day.
import Clock from 'lucide-react-native/icons/clock';
import {Banner, BlankState, List, Page, Stack, Text} from '~components/kit';
import {formatDay} from '~domain/calendar/calendar';
import {DAYTIME} from '~domain/reminders/daytime';
import {useAccount} from '~hooks/useAccount';
import {useLocalWords} from '~hooks/useLocalWords';
import {useToday} from '~hooks/useNow';
import {NextUpCard} from './NextUpCard';
import {RulesCard} from './RulesCard';
import {usePlan} from './usePlan';

const hourOf = time => formatDay(`2000-01-01T${time}`, 'h A');

export const AutomaticPage = () => {
  const {business, readOnly} = useAccount();
  const plan = usePlan(business);
  const words = useLocalWords();
  const today = useToday();
  const nameOf = day =>
    day === today ? 'Today' : `${formatDay(day, 'ddd')}, ${words.day(day)}`;
  const pause = readOnly
    ? 'Nothing is sent or made while the business is read-only.'
    : business.numberingUnconfirmed &&
      'Overdue reminders wait until the owner has confirmed the next invoice number.';

  return (
    <Page
      scroll={false}
      maxWidth={640}
      title="What will go next"
      subtitle={`Between ${hourOf(DAYTIME.from)} and ${hourOf(DAYTIME.to)}`}>
      <List
        gap={8}
        data={readOnly ? [] : plan}
        keyExtractor={({type, id}) => type + id}
        header={
          <>
            <RulesCard />
            {!!pause && <Banner message={pause} />}
          </>
        }
        renderRow={(item, index) => (
          <Stack gap={8}>
            {item.day !== plan[index - 1]?.day && (
              <Text role="heading" aria-level={2} variant="strong">
                {nameOf(item.day)}
              </Text>
            )}
            <NextUpCard item={item} />
          </Stack>
        )}
        empty={
          !readOnly && (
            <BlankState
              icon={Clock}
              title="Nothing is planned"
              message="Reminders go to customers with an email address, once a rule is on. Set up a repeating invoice on a job's Billing tab."
            />
          )
        }
      />
    </Page>
  );
};
