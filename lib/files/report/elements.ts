import type { SiteId } from '@/lib/link/sites';

import { type Content, html, type Markup } from './markup';

export type StatusColor = 'success' | 'warning' | 'danger' | 'muted';

export function renderSection(title: string, content: Content): Markup {
  return html`<section>
    <h2>${title}</h2>
    ${content}
  </section>`;
}

export function renderHeaderRow(...cells: Content[]): Markup {
  return html`<tr>
    ${cells.map((cell) => html`<th>${cell}</th>`)}
  </tr>`;
}

export function renderRow(...cells: Content[]): Markup {
  return html`<tr>
    ${cells.map((cell) => html`<td>${cell}</td>`)}
  </tr>`;
}

export function renderBoldRow(...cells: Content[]): Markup {
  return renderRow(...cells.map((cell) => html`<strong>${cell}</strong>`));
}

export function renderTable(className: string, rows: Content[]): Markup {
  return html`<table class="${className}">
    ${rows}
  </table>`;
}

export function renderNote(text: string): Markup {
  return html`<p class="note">${text}</p>`;
}

export function renderWarning(text: string): Markup {
  return html`<p class="note warning">${text}</p>`;
}

export function renderBadge(color: StatusColor, label: string): Markup {
  return html`<span class="badge ${color}">${label}</span>`;
}

export function renderSiteBadge(siteId: SiteId): Markup {
  return html`<span class="site site${siteId}">${siteId}</span>`;
}
