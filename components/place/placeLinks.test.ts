import fc from 'fast-check';

import { phoneLink, websiteLink } from './placeLinks';

it.each([
  ['https://www.museum.example/en?a=1', 'https://www.museum.example/en?a=1'],
  ['HTTP://museum.example', 'http://museum.example'],
  [' www.museum.example ', 'https://www.museum.example'],
  ['museum.example:8080/tickets', 'https://museum.example:8080/tickets'],
  ['https://a.example;https://b.example', 'https://a.example'],
  ['музей.example', 'https://музей.example'],
  ['javascript:alert(1)', undefined],
  ['javascript://a.example/%0aalert(1)', undefined],
  ['file:///notes.txt', undefined],
  ['mailto:desk@museum.example', undefined],
  ['https://bank.example@other.example', undefined],
  ['ask at the desk', undefined],
])('makes of the website %j the link %j', (website, url) => {
  expect(websiteLink(website)?.url).toBe(url);
});

it.each([
  ['+377 93 15 36 00', 'tel:+37793153600'],
  ['+44 (0)20 7946-0000', 'tel:+442079460000'],
  ['(02) 900.1234; 099 123 456', 'tel:029001234'],
  ['*#06#', undefined],
  ['none', undefined],
])('makes of the phone number %j the link %j', (phone, url) => {
  expect(phoneLink(phone)).toBe(url);
});

it('never makes a link of another scheme', () => {
  const scheme = fc.constantFrom('', 'http://', 'javascript:', 'data:', 'intent://', '//');
  fc.assert(
    fc.property(scheme, fc.domain(), fc.string(), (start, host, rest) => {
      const url = websiteLink(start + host + rest)?.url ?? 'https://';
      expect(url).toMatch(/^https?:\/\//);
      expect(phoneLink(rest) ?? 'tel:1').toMatch(/^tel:\+?\d+$/);
    }),
  );
});
