// Reads the mail that a test server wrote to its folder.
import fs from 'node:fs';
import path from 'node:path';
import {simpleParser} from 'mailparser';
import {waitFor} from './waitFor.js';

// Oldest first.
export const mailsTo = async ({dataDir}, address) => {
  const folder = path.join(dataDir, 'mail');
  const names = fs.existsSync(folder) ? fs.readdirSync(folder).sort() : [];
  const raw = names
    .filter(name => name.endsWith('.eml'))
    .map(name => fs.readFileSync(path.join(folder, name), 'latin1'))
    .filter(text => text.includes(`To: ${address}`));
  return Promise.all(
    raw.map(text => simpleParser(Buffer.from(text, 'latin1'))),
  );
};

// Waits for the nth link to `screen` (confirm, reset or invite) sent to an address.
export const linkFor = (site, address, screen, nth = 1) =>
  waitFor(async () => {
    const pattern = new RegExp(`\\S+/${screen}\\?token=(\\S+)`);
    const found = (await mailsTo(site, address))
      .map(mail => mail.text.match(pattern))
      .filter(Boolean)[nth - 1];
    return found && {link: found[0], token: found[1]};
  }, `a ${screen} link for ${address}`);
