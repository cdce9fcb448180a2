import {formatEmail} from './formatEmail';

it('allows a line break at each separator before the domain', () => {
  const actual = formatEmail('ana.souza+car@example.com.br').split('\u200B');

  expect(actual).toEqual(['ana', '.souza', '+car', '@example.com.br']);
});
