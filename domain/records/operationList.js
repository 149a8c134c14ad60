// Written by scripts/listKinds.js, which npm start and npm test run.
export {default as business} from './business/operations.js';
export {default as checklistItems} from './checklistItems/operations.js';
export {default as customers} from './customers/operations.js';
export {default as documents} from './documents/operations.js';
export {default as expenses} from './expenses/operations.js';
export {default as invoices} from './invoices/operations.js';
export {default as jobs} from './jobs/operations.js';
export {default as members} from './members/operations.js';
export {default as parts} from './parts/operations.js';
export {default as payments} from './payments/operations.js';
export {default as quotes} from './quotes/operations.js';
export {default as replacedValues} from './replacedValues/operations.js';
export {default as sites} from './sites/operations.js';
export {default as timeEntries} from './timeEntries/operations.js';
export {default as timeOff} from './timeOff/operations.js';
export {default as visits} from './visits/operations.js';
export {default as wrapUps} from './wrapUps/operations.js';
