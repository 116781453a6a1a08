import { setImmediate as nextTurn } from 'node:timers/promises';

import { takeTurns } from './takeTurns';

it('runs one request a turn, in order, and skips those whose client has gone', async () => {
  const hook = takeTurns();
  const ran = [];
  const arrive = (name, destroyed = false) =>
    hook({ socket: { destroyed } }, {}, () => ran.push(name));

  arrive('first');
  arrive('gone', true);
  arrive('second');
  await nextTurn();
  expect(ran).toEqual(['first']);
  await nextTurn();
  await nextTurn();
  expect(ran).toEqual(['first', 'second']);

  arrive('later');
  await nextTurn();
  expect(ran).toEqual(['first', 'second', 'later']);
});
