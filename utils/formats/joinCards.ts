import QRCode from 'qrcode';

import { html, type Markup } from './html';

export interface JoinCard {
  title: string;
  subtitle: string;
  code: string;
  link: string;
  /** Paragraphs under the code. */
  instructions: string[];
}

const CARDS_PER_PAGE = 4;

/** Two rows fit both A4 and US Letter. */
const STYLE = html`
  <style>
    @page {
      margin: 12mm;
    }
    body {
      margin: 0;
      font-family: Inter, system-ui, sans-serif;
      color: #000;
      background: #fff;
    }
    section {
      display: grid;
      grid-template-columns: 1fr 1fr;
      break-inside: avoid;
    }
    section + section {
      break-before: page;
    }
    article {
      box-sizing: border-box;
      min-width: 0;
      min-height: 118mm;
      padding: 6mm;
      border: 0.2mm dashed #888;
      text-align: center;
      overflow-wrap: anywhere;
    }
    h1 {
      margin: 0;
      font-size: 18pt;
    }
    p {
      margin: 1mm 0;
      font-size: 9pt;
    }
    svg {
      width: 55mm;
      height: 55mm;
    }
    strong {
      display: block;
      margin-bottom: 2mm;
      font-size: 28pt;
      letter-spacing: 0.12em;
    }
  </style>
`;

async function renderCard({ title, subtitle, code, link, instructions }: JoinCard): Promise<Markup> {
  const qrCode: Markup = { source: await QRCode.toString(link, { type: 'svg' }) };
  return html`<article>
    <h1>${title}</h1>
    <p>${subtitle}</p>
    ${qrCode}
    <strong>${code}</strong>
    ${instructions.map((paragraph) => html`<p>${paragraph}</p>`)}
  </article>`;
}

/** An HTML document of cards to cut out, one for each bench. */
export async function renderJoinCards(title: string, language: string, cards: JoinCard[]): Promise<string> {
  const articles = await Promise.all(cards.map(renderCard));
  const pages = Array.from({ length: Math.ceil(cards.length / CARDS_PER_PAGE) }, (_, pageIndex) =>
    articles.slice(pageIndex * CARDS_PER_PAGE, (pageIndex + 1) * CARDS_PER_PAGE),
  );
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${STYLE}
      </head>
      <body>
        ${pages.map((page) => html`<section>${page}</section>`)}
      </body>
    </html>`.source;
}
