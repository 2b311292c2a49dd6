import { transact } from '../../context/transaction';
import { lockWithPartners } from '../../members/locks';
import { sanction } from '../../members/sanctions';
import type { TestApp } from '../../testing/harness';

export function suspend(app: TestApp, { id }: { id: string }) {
  return transact(app.server.context, async (tx) => {
    await lockWithPartners(tx, [id]);
    await sanction(tx, id, 'suspended', { reason: 'rules', note: null, automatic: false });
  });
}
