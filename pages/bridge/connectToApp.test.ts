import { connectToApp } from './connectToApp';

function commandsAfter(data, fromParent = true) {
  const page = Object.assign(new EventTarget(), { parent: { postMessage() {} } });
  const listening = jest.spyOn(page, 'addEventListener');
  Object.assign(globalThis, { window: page });
  const commands = [];
  connectToApp((command) => commands.push(command));
  listening.mock.calls[0][1]({ source: fromParent ? page.parent : {}, data });
  return commands;
}

test('a page obeys its parent, and nobody else', () => {
  expect(commandsAfter('{"type":"look"}')).toEqual([{ type: 'look' }]);
  expect(commandsAfter('{"type":"look"}', false)).toEqual([]);
});

test.each(['hello', '', '{"type":', 'null', '7', '[1]', { type: 'look' }, undefined])(
  'a page ignores %j, which is no command',
  (data) => expect(commandsAfter(data)).toEqual([]),
);
