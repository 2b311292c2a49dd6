import type { EarlierLine } from '@bottle/protocol/content';
import type { ReactElement } from 'react';
import { themedStyles } from '../theme/theme';
import { useContactDetector } from './contact-detector';
import { Text, type TextProps } from './text';

interface ContactWordsProps extends Omit<TextProps, 'children'> {
  text: string;
  earlier?: readonly EarlierLine[];
}

/** The characters shown on each side of the detail, at most. Only whole words are shown. */
const AROUND = 14;

/** Quotes the place where a text gives a contact detail away, with its words marked. */
export function ContactWords({
  text,
  earlier,
  variant = 'small',
  ...props
}: ContactWordsProps): ReactElement | null {
  const styles = useStyles();
  const detail = useContactDetector(text, earlier);
  if (!detail) return null;

  const part = (start: number, end?: number): string => text.slice(start, end).replace(/\s+/g, ' ');
  const before = part(0, detail.start).trimStart();
  const after = part(detail.end).trimEnd();
  return (
    <Text variant={variant} colour="hint" numberOfLines={2} {...props}>
      {before.length > AROUND ? before.slice(-AROUND).replace(/^\S*/, '…') : before}
      <Text
        variant={variant}
        colour="white"
        bold
        maxFontSizeMultiplier={props.maxFontSizeMultiplier}
        style={styles.mark}
      >
        {part(detail.start, detail.end)}
      </Text>
      {after.length > AROUND ? after.slice(0, AROUND).replace(/\S*$/, '…') : after}
    </Text>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  mark: { paddingHorizontal: 3, borderRadius: 3, backgroundColor: colours.dangerFill },
}));
