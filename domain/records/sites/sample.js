// The row that the contract test makes. It fills in the links.
export default {
  address: '40 Mill Rd',
  contactName: 'Sam Okafor',
  contactPhone: '+12125550177',
  crewNotes: 'Lockbox 4471',
};
