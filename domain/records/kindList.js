// Written by scripts/listKinds.js, which npm start and npm test run.
export {default as business} from './business/kind.js';
export {default as customers} from './customers/kind.js';
export {default as documents} from './documents/kind.js';
export {default as expenses} from './expenses/kind.js';
export {default as invites} from './invites/kind.js';
export {default as invoices} from './invoices/kind.js';
export {default as jobs} from './jobs/kind.js';
export {default as members} from './members/kind.js';
export {default as payments} from './payments/kind.js';
export {default as priceItems} from './priceItems/kind.js';
export {default as replacedValues} from './replacedValues/kind.js';
export {default as timeEntries} from './timeEntries/kind.js';
export {default as visits} from './visits/kind.js';
