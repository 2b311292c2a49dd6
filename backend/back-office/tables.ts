export {};

declare module '../database/tables' {
  interface Tables {
    moderator_sessions: { token_hash: Buffer; email: string; expires_at: Date };
  }
}
