// Every kind of record, with its fields and how each is stored.

const text = 'text';
const decimal = 'decimal';
const integer = 'integer';
const number = 'number';
const boolean = 'boolean';
const json = 'json';

// `stamps` holds when each field was last edited, for last-write-wins.
const COMMON = {id: text, createdAt: text, updatedAt: text, stamps: json};
const OWNED = {...COMMON, businessId: text};

// These never leave the server.
export const PRIVATE_FIELDS = ['stamps', 'tokenHash', 'formerAssignees'];

export const KINDS = {
  business: {
    noun: 'business',
    path: '/business',
    fields: {
      ...COMMON,
      name: text,
      phone: text,
      address: text,
      country: text,
      timeZone: text,
      taxNumber: text,
      taxRatePct: decimal,
      paymentInstructions: text,
      paymentTermsDays: integer,
      laborCostPerHour: decimal,
      laborRates: json,
      currency: text,
      currencyLocked: boolean,
      nextInvoiceNumber: integer,
      invoiceNumberLocked: boolean,
      restoredAt: text,
      numberingUnconfirmed: boolean,
      trialEndsAt: text,
      plan: text,
      planPeriod: text,
      subscriptionState: text,
      graceStartedAt: text,
    },
  },
  members: {
    noun: 'team member',
    path: '/members',
    fields: {
      ...OWNED,
      userId: text,
      name: text,
      email: text,
      role: text,
      status: text,
      invitedAt: text,
    },
  },
  invites: {
    noun: 'invite',
    path: '/invites',
    fields: {
      ...OWNED,
      memberId: text,
      email: text,
      role: text,
      invitedBy: text,
      tokenHash: text,
      expiresAt: text,
      acceptedAt: text,
    },
  },
  customers: {
    noun: 'customer',
    path: '/customers',
    fields: {
      ...OWNED,
      name: text,
      phoneE164: text,
      email: text,
      address: text,
      notes: text,
      archived: boolean,
    },
  },
  jobs: {
    noun: 'job',
    path: '/jobs',
    fields: {
      ...OWNED,
      customerId: text,
      title: text,
      description: text,
      address: text,
      latitude: number,
      longitude: number,
      status: text,
      quotedAmount: decimal,
      assigneeIds: json,
      formerAssignees: json,
      completedAt: text,
      noInvoiceNeeded: boolean,
      settled: boolean,
      touchedOn: text,
    },
  },
  visits: {
    noun: 'visit',
    path: '/visits',
    fields: {
      ...OWNED,
      jobId: text,
      assigneeId: text,
      startAt: text,
      endAt: text,
      notes: text,
      seriesId: text,
      repeat: json,
    },
  },
  timeEntries: {
    noun: 'time entry',
    path: '/time-entries',
    fields: {
      ...OWNED,
      memberId: text,
      jobId: text,
      startAt: text,
      endAt: text,
      note: text,
      laborRate: decimal,
      flagged: boolean,
      reviewed: boolean,
    },
  },
  documents: {
    noun: 'document',
    path: '/documents',
    fields: {
      ...OWNED,
      jobId: text,
      customerId: text,
      kind: text,
      title: text,
      body: text,
      caption: text,
      label: text,
      officeOnly: boolean,
      checksum: text,
      storageKey: text,
      mimeType: text,
      sizeBytes: integer,
      uploadState: text,
      createdBy: text,
    },
  },
  expenses: {
    noun: 'expense',
    path: '/expenses',
    fields: {
      ...OWNED,
      jobId: text,
      documentId: text,
      amount: decimal,
      category: text,
      date: text,
      note: text,
      createdBy: text,
    },
  },
  invoices: {
    noun: 'invoice',
    path: '/invoices',
    fields: {
      ...OWNED,
      jobId: text,
      customerId: text,
      number: text,
      status: text,
      issueDate: text,
      dueDate: text,
      dueDateChosen: boolean,
      currency: text,
      lines: json,
      taxRatePct: decimal,
      subtotal: decimal,
      tax: decimal,
      total: decimal,
      balance: decimal,
      notes: text,
      sentAt: text,
      frozen: json,
      delivery: json,
      log: json,
      correctsInvoiceId: text,
    },
  },
  payments: {
    noun: 'payment',
    path: '/payments',
    fields: {
      ...OWNED,
      invoiceId: text,
      jobId: text,
      amount: decimal,
      date: text,
      method: text,
      reference: text,
      recordedBy: text,
      flagged: boolean,
    },
  },
};

export const KIND_NAMES = Object.keys(KINDS);

// The kinds that hang under a job, by `jobId`.
export const JOB_PARTS = [
  'visits',
  'timeEntries',
  'documents',
  'expenses',
  'invoices',
  'payments',
];

const blankOf = ({fields}) =>
  Object.fromEntries(
    Object.entries(fields).map(([field, type]) => [
      field,
      type === boolean ? false : null,
    ]),
  );

export const BLANK_RECORDS = Object.fromEntries(
  KIND_NAMES.map(kind => [kind, blankOf(KINDS[kind])]),
);
