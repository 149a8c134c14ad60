// Runs every .app.test.js, so that the app and its server are loaded once for them all.
// To run one: npx jest wholeApp -t billing
import fs from 'node:fs';
// Loaded first, so that it stops the server after every file and not after the first.
import '../testing/jest/phoneApp';

const files = fs
  .readdirSync(__dirname, {recursive: true})
  .filter(file => file.endsWith('.app.test.js'));

// The app reads the tap that launched it only once.
const FIRST = 'screens/reminders/reminders.app.test.js';

for (const file of new Set([FIRST, ...files.sort()])) {
  describe(file, () => {
    require(`./${file}`);
  });
}
