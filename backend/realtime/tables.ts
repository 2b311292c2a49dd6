export type RealtimeTables = object;
