// Decides whose mail goes next. Account mail waits for nobody, and businesses take turns.
import {takingTurns} from '../workers/turns.js';
import {createDeliverer} from './deliver.js';

const LOOK_EVERY_MS = 1000;
// Mail servers limit how many connections one sender may hold.
const BUSINESSES_AT_ONCE = 3;

export const createMailer = server => {
  const {db, clock, log} = server;
  const deliverNext = createDeliverer(server);
  const inTurn = takingTurns({atOnce: BUSINESSES_AT_ONCE});
  // What is under way, by business, with null for account mail.
  const loops = new Map();
  let timer;

  // Runs `step` while it finds work, and once more if it was asked for meanwhile.
  const keepGoing = (name, step) => {
    if (loops.has(name)) {
      loops.get(name).wanted = true;
      return;
    }
    const loop = {wanted: true};
    const run = async () => {
      try {
        while (loop.wanted && timer) {
          loop.wanted = false;
          if (await step()) {
            loop.wanted = true;
          }
        }
      } catch (error) {
        log.error(`Mail is waiting: ${error.message}`);
      }
      loops.delete(name);
    };
    loops.set(name, loop);
    loop.done = run();
  };

  const look = async () => {
    const senders = await db
      .selectFrom('mails')
      .select('businessId')
      .distinct()
      .where('dueAt', '<=', clock.now())
      .execute();
    for (const {businessId} of senders) {
      const deliver = async () => !!timer && deliverNext(businessId);
      keepGoing(
        businessId,
        businessId ? () => inTurn(businessId, deliver) : deliver,
      );
    }
  };

  const wake = () => keepGoing('look', look);

  return {
    wake,
    start: () => {
      timer = setInterval(wake, LOOK_EVERY_MS);
      wake();
    },
    stop: async () => {
      clearInterval(timer);
      timer = null;
      await Promise.all([...loops.values()].map(loop => loop.done));
    },
  };
};
