import type { Block } from './blocks';
import type { Cover } from './cover';
import type { Page } from './pagination';
import type { PhotoFrame } from './photoRows';
import type { Report } from './report';
import { renderFont, renderStyleSheet } from './styleSheet';
import { formatCount } from '../../domain/text';

/** Base64 JPEG data by photo id. A photo without an entry prints as a placeholder. */
type PhotoData = ReadonlyMap<string, string>;

const ISSUE_LABELS = { open: 'Open issue', resolved: 'Resolved' };

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** All text from the journal enters the document through this function. */
function renderText(tagName: string, text: string, attributes = ''): string {
  return `<${tagName} dir="auto" ${attributes}>${escapeHtml(text)}</${tagName}>`;
}

const renderSize = ({ widthPt, heightPt }: PhotoFrame) => `style="width: ${widthPt}pt; height: ${heightPt}pt"`;

const renderImage = (frame: PhotoFrame, base64: string) =>
  `<img class="frame" ${renderSize(frame)} alt="" src="data:image/jpeg;base64,${base64}">`;

function renderFigure(frame: PhotoFrame, minCaptionWidthPt: number, base64?: string): string {
  const { photo, widthPt } = frame;
  const image =
    base64 === undefined
      ? `<div class="frame placeholder" ${renderSize(frame)}>Photo not available</div>`
      : renderImage(frame, base64);
  const caption = photo.caption ? renderText('figcaption', photo.caption) : '';
  return `<figure style="width: ${Math.max(widthPt, minCaptionWidthPt)}pt">${image}${caption}</figure>`;
}

function renderBlockChildren(block: Block, photoData: PhotoData): string[] {
  switch (block.type) {
    case 'heading':
      return [renderText('h2', block.title), renderText('p', block.detail), renderText('span', block.total)];
    case 'note':
      return [renderText('p', block.text)];
    case 'materials':
      return block.labels.map((label) => renderText('span', label, 'class="chip"'));
    case 'issue': {
      const { status, text } = block.issue;
      return [renderText('span', ISSUE_LABELS[status], `class="chip ${status}"`), renderText('p', text)];
    }
    case 'photos':
      return block.frames.map((frame) => renderFigure(frame, block.minCaptionWidthPt, photoData.get(frame.photo.id)));
    case 'materialTotal':
      return [
        renderText('p', block.name),
        renderText('span', formatCount(block.sessionCount, 'session')),
        renderText('b', block.amount || '–'),
      ];
  }
}

function renderBlock(block: Block, photoData: PhotoData): string {
  const className = block.type === 'photos' && block.isCentered ? 'photos centered' : block.type;
  const children = renderBlockChildren(block, photoData).join('');
  return `<div class="${className}" style="margin-top: ${block.marginTopPt}pt">${children}</div>`;
}

export function renderPage({ project }: Report, { blocks, pageNumber }: Page, photoData: PhotoData): string {
  return `<section class="page">
    <main>${blocks.map((block) => renderBlock(block, photoData)).join('')}</main>
    <footer>${renderText('p', project.title)}<span>Page ${pageNumber}</span></footer>
  </section>`;
}

export function renderCover({ project, paper }: Report, cover: Cover, photoBase64: string | null): string {
  const { panelHeightPt, photoFrame } = cover;
  return `<section class="page cover">
    <div class="cover-panel" style="height: ${panelHeightPt}pt">
      <svg viewBox="0 0 ${paper.widthPt} ${panelHeightPt}"><path d="${cover.gridPath}"/></svg>
      ${photoFrame === null || photoBase64 === null ? '' : renderImage(photoFrame, photoBase64)}
    </div>
    <div class="cover-details">
      ${renderText('p', project.category ?? 'Project journal', 'class="category"')}
      ${renderText('h1', project.title, `style="${renderFont('display', cover.titleStyle)}"`)}
      ${renderText('p', cover.dateRange, 'class="date-range"')}
      <div class="totals">${cover.totals.map(({ value, label }) => `<p><b>${value}</b>${label}</p>`).join('')}</div>
    </div>
  </section>`;
}

/** iOS prints at the load event. The script starts the font loads before it, so that the event waits for them. */
export function renderDocument({ paper }: Report, fontFaces: string, renderedPages: readonly string[]): string {
  return `<!DOCTYPE html>
<html>
  <head><meta charset="utf-8"><style>${fontFaces}${renderStyleSheet(paper)}</style></head>
  <body>${renderedPages.join('')}<script>document.fonts.forEach((font) => font.load());</script></body>
</html>`;
}
