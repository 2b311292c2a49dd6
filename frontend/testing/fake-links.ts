import type { ClientFrame, ServerEvent } from '@bottle/protocol/socket';
import type { Transport } from '../chat/transport';

interface FakeLink {
  token: string;
  sent: ClientFrame[];
  closed: boolean;
  emit(event: ServerEvent): void;
  drop(code?: number): void;
}

/** A transport whose far end is played by the test. A link says nothing until told to. */
export function createFakeLinks() {
  const all: FakeLink[] = [];

  const transport: Transport = (token, { onFrame, onClose }) => {
    const link: FakeLink = {
      token,
      sent: [],
      closed: false,
      emit: (event) => onFrame(JSON.stringify(event)),
      drop: (code = 1006) => onClose(code),
    };
    all.push(link);
    return {
      send: (json) => void link.sent.push(JSON.parse(json)),
      close: () => void (link.closed = true),
    };
  };

  return { transport, all, latest: () => all.at(-1)! };
}
