export const ROOT = '/moderation';

export const PATHS = {
  queue: ROOT,
  escalated: `${ROOT}/escalated`,
  members: `${ROOT}/members`,
  log: `${ROOT}/log`,
  signIn: `${ROOT}/sign-in`,
  code: `${ROOT}/sign-in/code`,
  signOut: `${ROOT}/sign-out`,
  style: `${ROOT}/style.css`,
  decided: (memberId: string): string => `${ROOT}?decided=${memberId}`,
  case: (id: string): string => `${ROOT}/cases/${id}`,
  caseFile: (id: string): string => `${ROOT}/cases/${id}/file`,
  member: (id: string): string => `${ROOT}/members/${id}`,
};
