export {};

declare module '../database/tables' {
  interface Tables {
    erasures: { user_id: string; part: 'messages' | 'trust'; due_at: Date };
  }
}
