// Finds or cuts fonts for a device, in a worker.
import {fonts, fontsToFetch} from './fontLibrary.js';

export default async ({name, letters, country}) =>
  name
    ? {data: (await fonts.read(name)).toString('base64')}
    : {items: await fontsToFetch(letters, country)};
