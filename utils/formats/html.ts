const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Markup that `html` has built, and which is therefore not escaped again. */
export interface Markup {
  readonly source: string;
}

export type Content = string | number | Markup | null | Content[];

function renderContent(content: Content): string {
  if (content === null) return '';
  if (Array.isArray(content)) return content.map(renderContent).join('');
  return typeof content === 'object'
    ? content.source
    : String(content).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/** A template tag that escapes every interpolated string, so users' text stays text. */
export function html(strings: TemplateStringsArray, ...contents: Content[]): Markup {
  return { source: strings.map((part, index) => part + renderContent(contents[index] ?? null)).join('') };
}
