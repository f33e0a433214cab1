import { openWebSocket } from './socket';

const originalWebSocket = globalThis.WebSocket;

afterEach(() => {
  globalThis.WebSocket = originalWebSocket;
});

/** Returns the socket, and the `send` of a runtime WebSocket in `state`. */
function openSocket(state: 'OPEN' | 'CLOSING') {
  const readyStates = { OPEN: 1, CLOSING: 2 };
  const send = jest.fn();
  const FakeWebSocket = jest.fn(() => ({
    readyState: readyStates[state],
    send,
  }));
  Object.assign(globalThis, {
    WebSocket: Object.assign(FakeWebSocket, readyStates),
  });
  const socket = openWebSocket('wss://api.covey.test', [], {
    onOpen: jest.fn(),
    onMessage: jest.fn(),
    onClose: jest.fn(),
  });
  return { socket, send };
}

it('sends on an open socket', () => {
  const { socket, send } = openSocket('OPEN');

  socket.send('ping');

  expect(send).toHaveBeenCalledWith('ping');
});

it('does not send on a closing socket', () => {
  const { socket, send } = openSocket('CLOSING');

  socket.send('ping');

  expect(send).not.toHaveBeenCalled();
});
