const GMAIL_DOMAINS = ['gmail.com', 'googlemail.com'];

/**
 * The spellings under which a mailbox may have been hashed. Version 0.1 hashed an address as it was
 * typed, and a hash can't be respelled, so the common ones are tried: this one, with and without its
 * tag, and for Gmail either domain, with the same dots, none, or one in any place.
 */
export function likelySpellings(email: string, mailbox: string): string[] {
  const spellings = [mailbox, email, email.replace(/(?<=.)\+.*@/, '@')];
  if (!mailbox.endsWith('@gmail.com')) return [...new Set(spellings)];

  const bare = nameOf(mailbox);
  const names = new Set(spellings.map(nameOf));
  for (let at = 1; at < bare.length; at++) names.add(`${bare.slice(0, at)}.${bare.slice(at)}`);
  return [...names].flatMap((name) => GMAIL_DOMAINS.map((domain) => `${name}@${domain}`));
}

function nameOf(address: string): string {
  return address.slice(0, address.lastIndexOf('@'));
}
