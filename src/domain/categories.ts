export const CATEGORY_SUGGESTIONS = [
  'Scale model',
  'Miniatures',
  'Woodwork',
  'Sewing',
  'Knitting',
  'Electronics',
  'Pottery',
  'Home DIY',
];

export type Craft =
  'scaleModel' | 'miniatures' | 'woodwork' | 'sewing' | 'knitting' | 'electronics' | 'pottery' | 'homeDiy' | 'general';

// The first match applies, so the patterns with broad keywords ("model", "kit", "DIY") come last.
const CRAFT_PATTERNS: { craft: Craft; pattern: RegExp }[] = [
  {
    craft: 'miniatures',
    pattern: /\b(miniature|minis?\b|warhammer|wargam|40k|figur(es?\b|ine)|tabletop|d&d|doll['’]?s? ?house)/i,
  },
  { craft: 'knitting', pattern: /\b(knit|crochet|yarn|wool|amigurumi|weav|macram)/i },
  { craft: 'sewing', pattern: /\b(sew(ing|n)?\b|quilt|embroider|stitch|dressmak|tailor|fabrics?\b|cosplay|leather)/i },
  {
    craft: 'electronics',
    pattern: /\b(electronic|arduino|raspberry pi|solder|circuit|pcb|synth(s?\b|esi[sz]er)|robot|keyboard)/i,
  },
  { craft: 'pottery', pattern: /\b(pottery|ceramic|clay|stoneware|porcelain|kiln)/i },
  { craft: 'woodwork', pattern: /\b(wood(?!land)|carpent|joinery|furniture|carving|whittl|cabinet)/i },
  { craft: 'scaleModel', pattern: /\b(scale|model|gunpla|gundam|diorama|aircraft|railway|kits?\b|1[/:]\d{2,3}\b)/i },
  { craft: 'homeDiy', pattern: /\b(diy|home\b|house|renovat|remodel|decorating|plumb|tiling|garden|repair)/i },
];

/** Maps a free-text category to a craft by keyword. Returns 'general' when no keyword matches. */
export function getCraft(category: string | null): Craft {
  return CRAFT_PATTERNS.find(({ pattern }) => pattern.test(category ?? ''))?.craft ?? 'general';
}
