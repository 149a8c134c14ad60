// Writes the lists of kinds and of their operations from the folders of domain/records.
// Node, Metro and Vite share no way to import a whole folder.
import fs from 'node:fs';
import {filesUnder, inProject, readText} from './project.js';

const RECORDS = 'domain/records';
const LISTS = {'kind.js': 'kindList.js', 'operations.js': 'operationList.js'};

export const listKinds = () => {
  const inFolders = filesUnder(RECORDS).map(file => file.split('/').slice(2));
  for (const [wanted, list] of Object.entries(LISTS)) {
    const text = [
      '// Written by scripts/listKinds.js, which npm start and npm test run.',
      ...inFolders
        .filter(([, name]) => name === wanted)
        .map(
          ([kind]) => `export {default as ${kind}} from './${kind}/${wanted}';`,
        ),
      '',
    ].join('\n');
    if (readText(`${RECORDS}/${list}`) !== text) {
      fs.writeFileSync(inProject(RECORDS, list), text);
    }
  }
};
