// The operator's commands for mail that a restore has held, or that kept failing.
import {dropMail, heldMail, keptFailing, releaseMail} from '../mail/held.js';
import {withServer} from './withServer.js';

const list = async ({db}) => {
  const lines = (await heldMail(db)).map(mail => {
    const {id, createdAt, type, recipient} = mail;
    const why = keptFailing(mail) ? ['(kept failing)'] : [];
    return [id, createdAt, type, JSON.stringify(recipient), ...why].join('  ');
  });
  console.log(lines.join('\n') || 'No mail is held.');
};

const DECISIONS = [
  ['release', 'send held mail', releaseMail, 'Mails released'],
  ['drop', 'delete held mail without sending it', dropMail, 'Mails dropped'],
];

export const addHeldMailCommands = program => {
  const held = program
    .command('held-mail')
    .description('mail that a restore has held, or that kept failing');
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
