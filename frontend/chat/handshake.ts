import { bearer } from '../api/http';

/** React Native's WebSocket takes headers as a third argument, which the DOM's types lack. */
type NativeWebSocket = new (
  url: string,
  protocols: null,
  options: { headers: Record<string, string> },
) => WebSocket;

export function openWebSocket(url: string, token: string): WebSocket {
  return new (WebSocket as unknown as NativeWebSocket)(url, null, { headers: bearer(token) });
}
