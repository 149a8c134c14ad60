// Each role's cards, in their first order. `size` is a card's usual height, which
// balances the columns. Two `half` cards in a row share it. An `occasional` card
// draws nothing when it has nothing to say. Those about `today` lead on a phone.
import {ClockCard} from '~screens/time/ClockCard';
import {AttentionCard} from './cards/AttentionCard';
import {CrewCard} from './cards/CrewCard';
import {FirstStepsCard} from './cards/FirstStepsCard';
import {LaterCard} from './cards/LaterCard';
import {MonthCard} from './cards/MonthCard';
import {MyVisitCard} from './cards/MyVisitCard';
import {OpenJobsCard} from './cards/OpenJobsCard';
import {ProjectionCard} from './cards/ProjectionCard';
import {QuotesCard} from './cards/QuotesCard';
import {ScheduleCard} from './cards/ScheduleCard';
import {UnpaidCard} from './cards/UnpaidCard';

const ATTENTION = {
  key: 'attention',
  name: 'Needs attention',
  component: AttentionCard,
  today: true,
  occasional: true,
};
const CLOCK = {
  key: 'clock',
  name: 'Your clock',
  component: ClockCard,
  today: true,
  size: 120,
};
const VISIT = {
  key: 'visit',
  name: 'Your visit',
  component: MyVisitCard,
  today: true,
};

export const OFFICE_CARDS = [
  {
    key: 'start',
    name: 'Get started',
    component: FirstStepsCard,
    today: true,
    size: 0,
    occasional: true,
  },
  {
    key: 'jobs',
    name: 'Open jobs',
    component: OpenJobsCard,
    size: 170,
    half: true,
  },
  {
    key: 'unpaid',
    name: 'Unpaid invoices',
    component: UnpaidCard,
    size: 170,
    half: true,
  },
  {...ATTENTION, size: 400},
  {...VISIT, size: 60, occasional: true},
  {
    key: 'schedule',
    name: "Today's schedule",
    component: ScheduleCard,
    today: true,
    size: 370,
  },
  {key: 'month', name: 'This month', component: MonthCard, size: 160},
  {
    key: 'projection',
    name: 'Projected profit',
    component: ProjectionCard,
    size: 170,
  },
  {
    key: 'quotes',
    name: 'Quotes',
    component: QuotesCard,
    size: 140,
    occasional: true,
  },
  // The office's Clock in is among the action buttons.
  {...CLOCK, props: {button: false}},
  {
    key: 'crew',
    name: 'Who is clocked in',
    component: CrewCard,
    size: 140,
    occasional: true,
  },
];

// Someone who works alone has no crew and a short schedule, and goes to every visit.
const SOLO_SIZES = {visit: 260, schedule: 200};
export const SOLO_CARDS = OFFICE_CARDS.filter(card => card.key !== 'crew').map(
  card => ({...card, size: SOLO_SIZES[card.key] ?? card.size}),
);

export const TECHNICIAN_CARDS = [
  CLOCK,
  {...ATTENTION, size: 0},
  {...VISIT, size: 260},
  {key: 'later', name: 'Later today', component: LaterCard, size: 400},
];
