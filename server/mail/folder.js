// With no mail service, each mail is a file. Its name says whose it is, so that it can be erased.
import {hash} from 'node:crypto';
import {existsSync} from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';

// A business's other mail to the same address is to its customer, and stays.
export const MAIL_TO_MEMBERS = ['invite', 'quoteAnswered'];

// An address may hold characters that a file's name cannot.
const markOf = address => hash('sha256', address).slice(0, 24);

const folderOf = ({dataDir}) => path.join(dataDir, 'mail');

// Gives the file's path.
export const writeMailFile = async (settings, mail, bytes) => {
  const {id, createdAt, businessId, type, recipient} = mail;
  const isPersonal = !businessId || MAIL_TO_MEMBERS.includes(type);
  const name = [
    `${createdAt.replace(/\D/g, '')}-${id}`,
    businessId,
    isPersonal && markOf(recipient),
  ];
  const file = path.join(folderOf(settings), name.filter(Boolean).join('.'));
  await fs.mkdir(folderOf(settings), {recursive: true});
  await fs.writeFile(`${file}.part`, bytes, {flush: true});
  await fs.rename(`${file}.part`, `${file}.eml`);
  return `${file}.eml`;
};

const eraseMarked = async (settings, mark) => {
  const folder = folderOf(settings);
  for (const name of existsSync(folder) ? await fs.readdir(folder) : []) {
    if (name.includes(`.${mark}.`)) {
      await fs.rm(path.join(folder, name), {force: true});
    }
  }
};

export const eraseBusinessMailFiles = eraseMarked;

export const erasePersonalMailFiles = (settings, address) =>
  eraseMarked(settings, markOf(address));
