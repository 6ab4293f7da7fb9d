import { EMAIL_RULES, PHONE_RULES, countCharacters } from './formRules';

test.each(['+91 98765 43210', '(020) 5550-1042', '020.5550.1042 ext 4', '९८७६५ ४३२१०'])(
  'accepts the phone number %s',
  (phone) => {
    expect(PHONE_RULES.validate.digitCount(phone)).toBe(true);
  },
);

test.each(['', 'none', '12345'])('refuses the phone number "%s"', (phone) => {
  expect(PHONE_RULES.validate.digitCount(phone)).toBe(
    'Enter a phone number with at least 6 digits.',
  );
});

test('accepts an e-mail with the space that autocomplete adds', () => {
  expect(EMAIL_RULES.validate.format('Dealer@Example.com ')).toBe(true);
});

test('counts an emoji as one character, and surrounding spaces as none', () => {
  expect(countCharacters(' 🎨a ')).toBe(2);
});
