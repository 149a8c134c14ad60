// What a new write changes in those that are still waiting before it. One that has already
// arrived unheard is passed over as a repeat, so these changes are only ever extra care.
import {KINDS} from '~domain/records/kinds';
import {OPERATIONS} from '~domain/records/operations';
import {selectWrites, writeChanged} from '~redux/outbox';
import {ifUnchanged} from '~utils/steps';

const changingSteps = (state, change) =>
  selectWrites(state)
    .filter(({sent}) => !sent)
    .flatMap(write => {
      const steps = write.steps.map(step => change(step, write) || step);
      return steps.every((step, index) => step === write.steps[index])
        ? []
        : writeChanged({
            memberId: state.account.memberId,
            key: write.key,
            fields: {steps},
          });
    });

const hiddenBy = ({op, id, body}) => {
  const {kind, verb} = OPERATIONS[op];
  const names = Object.keys(body).filter(
    name => verb === 'update' && body[name] && KINDS[kind].fields[name]?.hides,
  );
  return names.map(name => ({id, name}));
};

// What is hidden before it is sent must not show on its way.
const hiding = (step, hidden) =>
  /\.(create|update)$/.test(step.op) &&
  hidden
    .filter(({id}) => id === step.id)
    .reduce(
      (each, {name}) => ({...each, body: {...each.body, [name]: true}}),
      step,
    );

// `undoing` is the key of a write that is taken back, which must replace nobody's work on its way.
export const changesToEarlier = (state, steps, undoing) => {
  const hidden = steps.flatMap(hiddenBy);
  return hidden.length || undoing
    ? changingSteps(state, (step, {key}) =>
        key === undoing && step.basedOn
          ? ifUnchanged(step)
          : hiding(step, hidden),
      )
    : [];
};
