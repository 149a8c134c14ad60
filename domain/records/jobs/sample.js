// The row that the contract test makes. It fills in the links.
export default {
  title: 'Water heater swap',
  address: '12 Alder Ct',
  quotedAmount: '349.99',
  latitude: 40.712776,
  longitude: -74.005974,
};
