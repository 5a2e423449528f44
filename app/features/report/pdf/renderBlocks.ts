import type { HeadlineModel, LabelledValue, TableModel } from '@/types/report';
import { type Content, html, type Markup } from '@/utils/formats/html';

export function renderSection(heading: string, ...contents: Content[]): Markup {
  return html`<section>
    <h2>${heading}</h2>
    ${contents}
  </section>`;
}

export function renderColumns(...columns: Markup[]): Markup {
  return html`<div class="columns">${columns}</div>`;
}

export function renderNote(text: string): Markup {
  return html`<p class="muted">${text}</p>`;
}

export function renderNotice(text: string): Markup {
  return html`<p class="notice">${text}</p>`;
}

export function renderHeader(title: string, subtitle: string): Markup {
  return html`<header>
    <h1>${title}</h1>
    <div class="muted">${subtitle}</div>
  </header>`;
}

/** Sets the indexes of ρs, ρf and v∞ as subscripts. */
export function renderSymbols(text: string): Markup {
  const parts = text.split(/((?<=ρ)[sf]|∞)/);
  return html`${parts.map((part, index) => (index % 2 === 0 ? part : html`<sub>${part}</sub>`))}`;
}

export function renderValues(items: LabelledValue[]): Markup {
  return html`<table>
    ${items.map(
      ({ label, value }) =>
        html`<tr>
          <th>${renderSymbols(label)}</th>
          <td>${value}</td>
        </tr>`,
    )}
  </table>`;
}

export function renderTable({ header, rows }: { header: string[]; rows: Content[][] }): Markup {
  return html`<table>
    <thead>
      <tr>
        ${header.map((cell) => html`<th>${cell}</th>`)}
      </tr>
    </thead>
    ${rows.map(
      (cells) =>
        html`<tr>
          ${cells.map((cell) => html`<td>${cell}</td>`)}
        </tr>`,
    )}
  </table>`;
}

export function renderHeadline({ label, value, suffix, details }: HeadlineModel): Markup {
  return html`<section class="headline columns">
    <div>
      <div class="muted">${label}</div>
      <b>${value}</b> ${suffix}
    </div>
    <div>${renderValues(details)}</div>
  </section>`;
}

export function renderDataTable({ header, rows }: TableModel): Markup {
  return renderTable({
    header,
    rows: rows.map(({ name, unit, figures }) => [unit ? `${name} (${unit})` : name, ...figures]),
  });
}
