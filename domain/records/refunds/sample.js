// The row that the contract test makes. It fills in the links.
export default {
  amount: '1.00',
  date: '2025-03-10',
  method: 'cash',
  reason: 'Part not needed',
};
