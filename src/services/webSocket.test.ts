import {standardWebSockets} from './webSocket';

class MockWebSocket {
  static instance: MockWebSocket;
  onmessage?: (event: {data: string}) => void;
  onclose?: () => void;

  constructor() {
    MockWebSocket.instance = this;
  }

  close() {
    this.onclose?.();
  }
}

Object.assign(globalThis, {WebSocket: MockWebSocket});

function openConnection() {
  const listeners = {
    onOpen: jest.fn(),
    onMessage: jest.fn(),
    onClose: jest.fn(),
  };
  const connection = standardWebSockets.openConnection(
    'ws://api.test',
    listeners,
  );
  return {connection, ...listeners};
}

it('passes the text of a message to onMessage', () => {
  const {onMessage} = openConnection();
  MockWebSocket.instance.onmessage?.({data: 'text'});

  expect(onMessage).toHaveBeenCalledWith('text');
});

it('calls onClose when the server closes', () => {
  const {onClose} = openConnection();
  MockWebSocket.instance.close();

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('does not call onClose when the app closes', () => {
  const {connection, onClose} = openConnection();
  connection.close();

  expect(onClose).not.toHaveBeenCalled();
});
