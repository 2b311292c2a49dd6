export const ROOT = '/moderation';

export const PATHS = {
  queue: ROOT,
  escalated: `${ROOT}/escalated`,
  next: `${ROOT}/next`,
  members: `${ROOT}/members`,
  log: `${ROOT}/log`,
  signIn: `${ROOT}/sign-in`,
  code: `${ROOT}/sign-in/code`,
  signOut: `${ROOT}/sign-out`,
  style: `${ROOT}/style.css`,
  /** A page with a notice of the member's status and trust after a decision. */
  decided: (page: string, memberId: string): string => `${page}?decided=${memberId}`,
  case: (id: string): string => `${ROOT}/cases/${id}`,
  caseFile: (id: string): string => `${ROOT}/cases/${id}/file`,
  member: (id: string): string => `${ROOT}/members/${id}`,
};
