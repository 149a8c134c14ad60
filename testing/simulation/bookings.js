// Work on whole bookings. It has the form of that in work.js.
import {bookingWith} from '~domain/schedule/wholeBooking';
import {visitSteps} from '~screens/schedule/visitSteps';
import {randomBooking, randomChange} from '../bookingEdits';
import {planContext} from '../bookings';

const context = planContext();
const peopleOf = some => [some('members').id, some('members').id];

export const BOOKING_WORK = [
  [
    1,
    ({some, random, tables, today}) => {
      const wanted = {
        jobId: some('jobs').id,
        people: peopleOf(some),
        day: today,
      };
      return visitSteps(randomBooking(random, wanted, context), tables);
    },
  ],
  [
    2,
    ({some, random, tables}) => {
      const visit = some('visits');
      const booking = bookingWith(
        visit,
        tables.visits.by('jobId', visit.jobId),
      );
      const people = peopleOf(some);
      const {plan} = randomChange(random, {visit, booking, people}, context);
      const steps = visitSteps({...plan, givesWay: () => true}, tables);
      return steps.length ? steps : null;
    },
  ],
];
