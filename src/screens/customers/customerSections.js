// The cards on a customer's page, in order. Each component gets `{customer}`
// and is drawn inside the page's scrolling body.

export const customerSections = [
  // jobs

  // invoices

  // documents
];
