export {};

declare module '../database/tables' {
  interface Tables {
    nodes: { id: string; seen_at: Date };
    sockets: { id: string; node_id: string; user_id: string; session_id: string };
  }
}
