import { DeviceEventEmitter } from 'react-native';
import NativeSocket from 'react-native/Libraries/WebSocket/WebSocket';
import { webSocketTransport } from './web-socket-transport';

const mockAndroid = { connecting: [], open: new Set() };

// As `WebSocketModule.kt`: it knows a socket only once it is open, and closes only those it knows.
jest.mock('react-native/Libraries/WebSocket/NativeWebSocketModule', () => ({
  __esModule: true,
  default: {
    connect: (_url, _protocols, _options, id) => mockAndroid.connecting.push(id),
    close: (_code, _reason, id) => mockAndroid.open.delete(id),
    addListener() {},
    removeListeners() {},
  },
}));

test('a link given up during its handshake isn’t left open on Android', () => {
  global.WebSocket = NativeSocket;
  const handlers = { onFrame() {}, onClose() {} };
  webSocketTransport('token', handlers).close();
  webSocketTransport('token', handlers);

  for (const id of mockAndroid.connecting) {
    mockAndroid.open.add(id);
    DeviceEventEmitter.emit('websocketOpen', { id });
  }
  expect([...mockAndroid.open]).toEqual([mockAndroid.connecting[1]]);
});
