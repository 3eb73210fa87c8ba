import { normalizeRecoveryCode, parseEmail, parseEmailCode, parseEmailLink } from './sign-in-codes';

it('trims and lowercases an address pasted with direction marks', () => {
  expect(parseEmail('\u202a Amina@Example.COM \u202c')).toBe('amina@example.com');
});

it.each(['', 'amina', 'amina@example', 'a b@example.com', 'a@b@example.com'])(
  'refuses the address %j',
  (text) => {
    expect(parseEmail(text)).toBeNull();
  },
);

it.each(['012345', '012 345', '012-345\n', '٠١٢٣٤٥'])('reads the email code %j', (text) => {
  expect(parseEmailCode(text)).toBe('012345');
});

it.each(['12345', '1234567', 'ABCDEF'])('refuses the email code %j', (text) => {
  expect(parseEmailCode(text)).toBeNull();
});

it('reads a handwritten recovery code whatever its case, separators and lookalike letters', () => {
  expect(normalizeRecoveryCode(' a1b0 – lOiz ')).toBe('A1B0101Z');
});

it('decodes the address and code of an email link', () => {
  expect(parseEmailLink('awwab://sign-in?email=a%2Bb%40example.com&code=012345')).toEqual({
    email: 'a+b@example.com',
    code: '012345',
  });
});

it.each(['awwab://sos', 'awwab://sign-in?code=012345', 'awwab://sign-in?email=%&code=1'])(
  'ignores the link %s',
  (url) => {
    expect(parseEmailLink(url)).toBeNull();
  },
);
