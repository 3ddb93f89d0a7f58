const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/** Renders an element around markup that is already escaped. */
export function renderElement(tagName: string, className: string, ...childrenHtml: string[]): string {
  return `<${tagName}${className ? ` class="${className}"` : ''}>${childrenHtml.join('')}</${tagName}>`;
}

/** Renders an element around plain text. */
export function renderText(tagName: string, className: string, text: string): string {
  return renderElement(tagName, className, escapeHtml(text));
}

export function renderTable(
  className: string,
  headerCellsHtml: readonly string[],
  rowsHtml: readonly string[],
): string {
  const bodyHtml = rowsHtml.map((cellsHtml) => `<tr>${cellsHtml}</tr>`).join('');
  return renderElement(
    'table',
    className,
    `<thead><tr>${headerCellsHtml.join('')}</tr></thead><tbody>${bodyHtml}</tbody>`,
  );
}
