const MAX_EMAIL_LENGTH = 254;
const EMAIL =
  /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([\p{L}\d-]+\.)+\p{L}[\p{L}\d-]+$/u;

/** The one spelling under which an address is known, or null if it isn't an address. */
export function readEmail(typed: string): string | null {
  const email = typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    // Phone keyboards curl the apostrophe of an O'Neil.
    .replace(/[‘’]/g, "'")
    .trim()
    .toLowerCase();
  return email.length <= MAX_EMAIL_LENGTH && EMAIL.test(email) ? email : null;
}

/** The digits of a sign-in code, however it was spaced or pasted. */
export function readCode(typed: string): string {
  return typed.normalize('NFKC').replace(/\D/g, '');
}
