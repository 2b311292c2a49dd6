const MAX_EMAIL_LENGTH = 254;
const MAX_PASTED_LENGTH = 1000;
const EMAIL =
  /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([\p{L}\d-]+\.)+\p{L}[\p{L}\d-]+$/u;

/** As mail apps copy it: `Léa Muster <lea@example.ch>`. */
const WITH_NAME = /^([^<>]*)[<[]([^<>[\]]*)[>\]]$/;
/** The quotation marks and punctuation of the sentence that it was copied from. */
const PUNCTUATION = /^[\s"“”„«»(]+|[\s"“”«»).,;]+$/g;
const LINK = /^mailto:\s*([^?]*)/;

/** The one spelling under which an address is known, or null if it isn't exactly one address. */
export function readEmail(typed: string): string | null {
  if (typed.length > MAX_PASTED_LENGTH) return null;
  const text = unquote(
    typed
      .normalize('NFKC')
      .replace(/\p{Cf}/gu, '')
      // Phone keyboards curl the apostrophe of an O'Neil.
      .replace(/[‘’]/g, "'")
      .toLowerCase(),
  );

  const [, name = '', address = text] = WITH_NAME.exec(text) ?? [];
  const email = withoutMailto(unquote(address));
  if (name.includes('@') && unquote(name) !== email) return null;
  return email.length <= MAX_EMAIL_LENGTH && EMAIL.test(email) ? email : null;
}

function unquote(text: string): string {
  return text.replace(PUNCTUATION, '').replace(/^'(.*)'$/, '$1');
}

function withoutMailto(text: string): string {
  const escaped = LINK.exec(text)?.[1];
  try {
    return escaped ? decodeURIComponent(escaped).toLowerCase() : text;
  } catch {
    return text;
  }
}

/** The digits of a sign-in code, however it was spaced or pasted. */
export function readCode(typed: string): string {
  return typed.normalize('NFKC').replace(/\D/g, '');
}
