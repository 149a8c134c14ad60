import {formatPhone, phoneOf} from '~domain/contacts/phoneNumbers';
import {mailAddress, phoneAddress} from './contactAddresses';

test.each([
  ['(555) 010-0142', 'tel:5550100142'],
  ['+44 (0)20 7946 0018', 'tel:+442079460018'],
  ['555-0142 ext. 12', 'tel:5550142,12'],
])('dials %s as %s', (typed, address) => {
  expect(phoneAddress(typed)).toBe(address);
});

test('an email address cannot add to the message', () => {
  expect(mailAddress('a?bcc=b@example.com')).toBe(
    'mailto:a%3Fbcc%3Db@example.com',
  );
});

test("a customer's extension is shown and dialled, and Email opens to each address", () => {
  const phone = phoneOf({phoneE164: '+14185550142', phoneExtension: '204'});
  expect(formatPhone(phone, 'CA')).toBe('(418) 555-0142 ext. 204');
  expect(phoneAddress(phone)).toBe('tel:+14185550142,204');
  expect(mailAddress('a@example.test, b@example.test')).toBe(
    'mailto:a@example.test,b@example.test',
  );
});
