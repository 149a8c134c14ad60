// After a restore, a write may arrive before the work of another device that it
// builds on. It is tried again whenever a record that it names has changed.
import {KIND_NAMES} from '~domain/records/kinds';
import {predatesRestore} from '~domain/records/restores';
import {selectWrites} from '~redux/outbox';
import {isFault} from '~utils/setAside';
import {queueOf} from './queue';

const recordsNamedBy = ({steps}, tables) =>
  steps
    .flatMap(({id, body}) => [id, ...Object.values(body)])
    .flatMap(id => KIND_NAMES.map(kind => tables[kind].get(id)))
    .filter(Boolean);

// Gives the function to call each time that the feed has caught up.
export const createRestoreRetries = ({store, cache, repairs}, memberId) => {
  const triedAgainst = new Map();
  return async () => {
    const {tables} = cache.get();
    const [business] = tables.business.all;
    const {refused} = queueOf(selectWrites(store.getState(), memberId));
    for (const {write} of refused) {
      if (
        business &&
        predatesRestore(business, write.at) &&
        !isFault(write.refusal)
      ) {
        const records = JSON.stringify(recordsNamedBy(write, tables));
        if (triedAgainst.get(write.key) !== records) {
          triedAgainst.set(write.key, records);
          await repairs.retry(write.key);
        }
      }
    }
  };
};
