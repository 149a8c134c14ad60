// The other end of pool.js: runs one task at a time.
import {Refusal} from '../../domain/refusals.js';

// Ctrl-C reaches this process too, while the server is still finishing its requests.
process.on('SIGINT', () => {});
process.on('disconnect', () => process.exit());

const readerOf = settings => async work => {
  const {readSnapshot} = await import('../db/open.js');
  return readSnapshot(settings, work);
};

// An error loses its class and its `code` when it is copied.
const describe = error => {
  const {message, stack, code, syscall} = error;
  return error instanceof Refusal
    ? {refusal: {...error, message}}
    : {fault: {message, stack, code, syscall}};
};

export default async ({file, input, businessId, settings}) => {
  try {
    const {default: task} = await import(file);
    return {result: await task(input, {businessId, read: readerOf(settings)})};
  } catch (error) {
    return describe(error);
  }
};
