// The row that the contract test makes. It fills in the links.
export default {
  startAt: '2025-03-10T14:00:00.000Z',
  endAt: '2025-03-10T16:30:00.000Z',
  notes: 'Side door',
};
