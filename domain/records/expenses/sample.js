// The row that the contract test makes. It fills in the links.
export default {
  amount: '42.10',
  category: 'materials',
  date: '2025-03-10',
  note: 'Copper pipe',
};
