import { find } from 'linkifyjs';
import type { ReactElement, ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { Text, type TextProps } from '../../components/text';

/** From 0 or + on, nine digits or more: a date or a price is shorter. */
const PHONE_NUMBER = /(?:\+|\b0)\d(?:[ .-]?\d){8,13}\b/g;

/** Another member typed it, so no other kind of address is handed to the system. */
const SAFE_ADDRESS = /^(https?|mailto):/i;

function findLinks(text: string): { start: number; end: number; href: string }[] {
  const addresses = find(text, { defaultProtocol: 'https' }).filter(({ href }) =>
    SAFE_ADDRESS.test(href),
  );
  const numbers = [...text.matchAll(PHONE_NUMBER)]
    .map(({ 0: typed, index }) => ({
      start: index,
      end: index + typed.length,
      href: `tel:${typed.replace(/[ .-]/g, '')}`,
    }))
    .filter(
      ({ start, end }) => !addresses.some((address) => address.start < end && start < address.end),
    );
  return [...addresses, ...numbers].sort((a, b) => a.start - b.start);
}

/** A message's words, with its links, e-mail addresses and phone numbers made tappable. */
export function LinkedText({
  text,
  colour,
}: {
  text: string;
  colour: TextProps['colour'];
}): ReactElement {
  const links = findLinks(text);
  const parts = links.flatMap(({ start, end, href }, index): ReactNode[] => [
    text.slice(links[index - 1]?.end ?? 0, start),
    <Text
      key={start}
      role="link"
      colour={colour}
      style={styles.link}
      // A device that can't call or mail leaves the text to be copied.
      onPress={() => void Linking.openURL(href).catch(() => undefined)}
    >
      {text.slice(start, end)}
    </Text>,
  ]);
  return <>{[...parts, text.slice(links.at(-1)?.end ?? 0)]}</>;
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
