// The operator's commands for the mail that a restore has held.
import {dropMail, heldMail, releaseMail} from '../mail/held.js';
import {withServer} from './withServer.js';

const list = async ({db}) => {
  const lines = (await heldMail(db)).map(({id, createdAt, type, recipient}) =>
    [id, createdAt, type, JSON.stringify(recipient)].join('  '),
  );
  console.log(lines.join('\n') || 'No mail is held.');
};

const DECISIONS = [
  ['release', 'send held mail', releaseMail, 'Mails released'],
  ['drop', 'delete held mail without sending it', dropMail, 'Mails dropped'],
];

export const addHeldMailCommands = program => {
  const held = program
    .command('held-mail')
    .description('mail that a restore has held');
  held
    .command('list')
    .description('list it, oldest first')
    .action(() => withServer(list));
  for (const [name, description, decide, outcome] of DECISIONS) {
    held
      .command(name)
      .description(description)
      .argument('[ids...]', 'which mails; all of them when left out')
      .action(ids =>
        withServer(async server => {
          const mails = await heldMail(server.db, ids);
          for (const mail of mails) {
            await decide(server, mail);
          }
          console.log(`${outcome}: ${mails.length}.`);
        }),
      );
  }
};
