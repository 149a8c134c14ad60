// The row that the contract test makes.
export default {
  name: 'Copper wire, per foot',
  unitPrice: '0.2185',
  description: '12 gauge',
  taxable: false,
};
