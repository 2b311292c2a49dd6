import { BEARER_PROTOCOL_PREFIX, SOCKET_PROTOCOL } from '@bottle/protocol/wire';

export function openWebSocket(url: string, token: string): WebSocket {
  return new WebSocket(url, [SOCKET_PROTOCOL, BEARER_PROTOCOL_PREFIX + token]);
}
