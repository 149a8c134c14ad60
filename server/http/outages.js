// Tells a fault of the disk, the database or the network from a bug. These pass
// by themselves, so the caller is told to try again.

const SYSTEM =
  /^E(NOSPC|DQUOT|FBIG|ROFS|IO|STALE|[MN]FILE|CONN\w+|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|(HOST|NET)UNREACH)$/;
const SQLITE = /^SQLITE_(FULL|IOERR|BUSY|CANTOPEN|READONLY|NOMEM)/;
// Connection, sign-in, deadlock, resources, shutdown, system; a standby; and timeouts.
const POSTGRES = /^((08|28|40|53|57|58)\w{3}|25006|25P03|55P03)$/;
// These have no code. The last is what follows when SQLite, out of space, has
// already rolled the transaction back.
const MESSAGES =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* not queryable|cannot rollback - no transaction)/;

export const isOutage = ({code = '', syscall, message}) =>
  syscall === 'connect' ||
  [SYSTEM, SQLITE, POSTGRES].some(codes => codes.test(code)) ||
  MESSAGES.test(message);
