// The operator's command to give a business a plan without a store.
import {Argument} from 'commander';
import {dayField, parseWith} from '../../domain/schemas/fields.js';
import {PLANS} from '../../domain/subscription/plans.js';
import {subscriptionStateAt} from '../../domain/subscription/subscription.js';
import {grantPlan} from '../subscription/grants.js';
import {withServer} from './withServer.js';

const businessOwnedBy = async (db, email) => {
  const owner = await db
    .selectFrom('members')
    .select('businessId')
    .where(eb => eb.and({email, role: 'owner', status: 'active'}))
    .executeTakeFirst();
  if (!owner) {
    throw new Error(`${email} is not the owner of a business.`);
  }
  return owner.businessId;
};

const grant = async (server, email, plan, {until}) => {
  const lastDay =
    until === undefined
      ? null
      : parseWith(dayField().required('Give --until a date.'), until);
  const id = await businessOwnedBy(server.db, email.trim().toLowerCase());
  const business = await grantPlan(server, id, plan, lastDay);
  const name = JSON.stringify(business.name);
  const state = subscriptionStateAt(business, server.clock.now());
  console.log(
    plan === 'none'
      ? `Took back the plan given to ${name}.`
      : `Gave ${name} the ${PLANS[plan].name} plan${lastDay ? ` to the end of ${lastDay}` : ', with no end'}.`,
    `It now stands at: ${business.plan}, ${state}.`,
  );
};

export const addGrantCommand = program => {
  const plan = new Argument('<plan>', 'none takes a grant back').choices([
    ...Object.keys(PLANS),
    'none',
  ]);
  const choose = plan.parseArg;
  program
    .command('grant-plan')
    .description('give a business a plan, without a store')
    .argument('<owner-email>')
    .addArgument(plan.argParser(typed => choose(typed.trim().toLowerCase())))
    .option('--until <date>', 'its last day, like 2027-12-31')
    .action((...words) => withServer(server => grant(server, ...words)));
};
