import { SOCKET_SESSION_ENDED } from '@bottle/protocol/wire';
import type { Delivery } from '../database/bus';
import type { Connection } from './connection';

/** This node's sockets, by member. */
export class Connections {
  private readonly byMember = new Map<string, Connection[]>();

  of(memberId: string): readonly Connection[] {
    return this.byMember.get(memberId) ?? [];
  }

  all(): Connection[] {
    return [...this.byMember.values()].flat();
  }

  add(connection: Connection): void {
    this.byMember.set(connection.memberId, this.of(connection.memberId).concat(connection));
  }

  remove(connection: Connection): void {
    const others = this.of(connection.memberId).filter((other) => other !== connection);
    if (others.length > 0) this.byMember.set(connection.memberId, others);
    else this.byMember.delete(connection.memberId);
  }

  deliver(delivery: Delivery): void {
    for (const connection of this.of(delivery.to)) {
      if ('event' in delivery) {
        connection.send(delivery.event);
      } else if ((delivery.disconnect.sessionId ?? connection.sessionId) === connection.sessionId) {
        connection.close(SOCKET_SESSION_ENDED);
      }
    }
  }

  closeAll(code: number): void {
    for (const connection of this.all()) connection.close(code);
  }
}
