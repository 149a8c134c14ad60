// The row that the contract test makes. It fills in the links.
export default {
  name: 'Dana Ruiz',
  phoneE164: '+12125550142',
  email: 'dana@example.test',
  address: '12 Alder Ct',
  notes: 'Pays by check',
};
