import type { Row } from '../database/tables';

declare module '../database/tables' {
  interface Tables {
    uptime: { seen_at: Date | null; recovered_at: Date | null };
  }
}

export type Uptime = Row<'uptime'>;
