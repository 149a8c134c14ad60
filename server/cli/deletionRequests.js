// The operator's commands for requests to delete an account.
import {addDays} from '../../domain/calendar/calendar.js';
import {carryOutDeletion, deletionRequests} from '../accounts/deletion.js';
import {changeUser} from '../accounts/users.js';
import {withServer} from './withServer.js';

// A name is the user's own text, so it is quoted and cannot steer the terminal.
const standingOf = ({role, businessName}) =>
  role ? `${role} of ${JSON.stringify(businessName)}` : 'in no business';

const list = async ({db, settings}) => {
  const {deletionDays} = settings.service;
  const lines = (await deletionRequests(db)).map(request =>
    [
      request.deletionRequestedAt.slice(0, 10),
      request.email,
      standingOf(request),
      `due by ${addDays(request.deletionRequestedAt, deletionDays)}`,
    ].join('  '),
  );
  console.log(
    lines.join('\n') || 'Nobody has asked for their account to be deleted.',
  );
};

const requestOf = async ({db}, typed) => {
  const email = typed.trim().toLowerCase();
  const request = (await deletionRequests(db)).find(
    each => each.email === email,
  );
  if (!request) {
    throw new Error(`${email} has not asked for their account to be deleted.`);
  }
  return request;
};

const withdraw = async (server, typed) => {
  const {id, email} = await requestOf(server, typed);
  await changeUser(server.db, id, {deletionRequestedAt: null});
  console.log(`Withdrew the request of ${email}. The account stays.`);
};

const carryOut = async (server, typed, {deleteBusiness}) => {
  const request = await requestOf(server, typed);
  const {email} = request;
  const isOwner = request.role === 'owner';
  if (isOwner && !deleteBusiness) {
    throw new Error(
      `${email} is the ${standingOf(request)}, so its customers, jobs, invoices and files would go too, for good. Nothing was deleted. To go ahead, add --delete-business.`,
    );
  }
  await carryOutDeletion(server, request);
  console.log(
    `Deleted the account of ${email}${isOwner ? ', and their business' : ''}.`,
  );
};

export const addDeletionCommands = program => {
  const requests = program
    .command('deletion-requests')
    .description('requests to delete an account');
  requests
    .command('list')
    .description('list the requests, oldest first')
    .action(() => withServer(list));
  requests
    .command('withdraw')
    .description('drop a request whose user has changed their mind')
    .argument('<email>')
    .action(email => withServer(server => withdraw(server, email)));
  requests
    .command('carry-out')
    .description('delete an account whose user has asked for it')
    .argument('<email>')
    .option(
      '--delete-business',
      "confirm that an owner's whole business goes too",
    )
    .action((email, options) =>
      withServer(server => carryOut(server, email, options)),
    );
};
