export const MAX_LINK_LENGTH = 200;

export type LinkProblem = 'not_https' | 'not_an_address' | 'too_long';

export type CheckedLink = { link: string; problem: null } | { link: null; problem: LinkProblem };

const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
const SCHEME = /^[a-z][a-z\d+-]*:/i;
const WEB_SCHEME = /^https?:\/\//i;
// Hosts are ASCII so that a look-alike letter can't pass for a known site. No user, port or IP.
const ADDRESS = /^((?:[a-z\d](?:[a-z\d-]*[a-z\d])?\.)+[a-z]{2,})([/?#][^\s\p{C}<>"\\]*)?$/iu;
/** A handle such as "lea.martin" has the shape of a host. These are what a handle doesn't have. */
const SURELY_A_SITE =
  /^(?:https?:|www\.)|\/[^/]|\.(?:com|org|net|info|ch|swiss|fr|de|it|eu|uk|co|io|dev)(?:[/?#]|$)/i;

/**
 * Turns a link as people type it into an https one. Written without `URL`, whose React Native
 * version parses differently from the server's.
 */
export function checkSocialLink(typed: string): CheckedLink {
  if (typed.length > MAX_LINK_LENGTH * 2) return { link: null, problem: 'too_long' };

  const cleaned = typed.replace(INVISIBLE, '').normalize('NFKC').trim();
  if (SCHEME.test(cleaned) && !WEB_SCHEME.test(cleaned)) {
    return { link: null, problem: 'not_https' };
  }
  const [, host, rest = ''] = ADDRESS.exec(cleaned.replace(WEB_SCHEME, '')) ?? [];
  if (!host || !SURELY_A_SITE.test(cleaned)) return { link: null, problem: 'not_an_address' };

  const link = `https://${host.toLowerCase()}${rest}`;
  return link.length > MAX_LINK_LENGTH
    ? { link: null, problem: 'too_long' }
    : { link, problem: null };
}
