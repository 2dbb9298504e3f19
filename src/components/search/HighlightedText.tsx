import type { TextSegment } from '../../lib/search/snippets';
import { Text, type TextProps } from '../ui/Text';

/** The variant of a match, by the variant of the text around it. */
const MATCH_VARIANTS = { heading: 'heading', label: 'label', body: 'label', meta: 'chip' } as const;

interface HighlightedTextProps extends Omit<TextProps, 'children'> {
  segments: TextSegment[];
  variant?: keyof typeof MATCH_VARIANTS;
}

export function HighlightedText({ segments, variant = 'body', ...props }: HighlightedTextProps) {
  return (
    <Text variant={variant} {...props}>
      {segments.map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text key={index} variant={MATCH_VARIANTS[variant]} color="accent" className="bg-accent-tint">
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
