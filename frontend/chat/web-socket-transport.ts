import { SOCKET_PATH } from '@bottle/protocol/wire';
import { serverUrl } from '../api/server-url';
import { openWebSocket } from './handshake';
import type { Transport } from './transport';

export const webSocketTransport: Transport = (token, { onFrame, onClose }) => {
  const socket = openWebSocket(serverUrl(SOCKET_PATH).replace(/^http/, 'ws'), token);
  socket.onmessage = (event) => onFrame(String(event.data));
  socket.onclose = (event) => onClose(event.code);

  return {
    send: (json) => socket.send(json),
    close() {
      // Android ignores `close()` during the handshake, and opens the socket all the same.
      socket.onopen = () => socket.close();
      socket.close();
    },
  };
};
