export interface Uptime {
  seen_at: Date | null;
  recovered_at: Date | null;
}

declare module '../database/tables' {
  interface Tables {
    uptime: Uptime;
  }
}
