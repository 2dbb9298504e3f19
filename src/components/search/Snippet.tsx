import { memo } from 'react';

import { HighlightedText } from './HighlightedText';
import { buildSnippet, SNIPPET_LINE_COUNT } from '../../lib/search/snippets';

/** `maxContextLength` keeps the first match within the visible lines on a narrow phone. */
const SIZES = {
  row: { variant: 'body', maxContextLength: 24 },
  thumbnail: { variant: 'meta', maxContextLength: 10 },
} as const;

interface SnippetProps {
  text: string;
  terms: readonly string[];
  size?: keyof typeof SIZES;
}

export const Snippet = memo(function Snippet({ text, terms, size = 'row' }: SnippetProps) {
  const { variant, maxContextLength } = SIZES[size];
  const segments = buildSnippet(text, terms, maxContextLength);
  return <HighlightedText segments={segments} variant={variant} numberOfLines={SNIPPET_LINE_COUNT} />;
});
