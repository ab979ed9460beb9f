import { format } from 'date-fns/format';

import { formatAvailability } from '@/lib/availability/formatAvailability';
import { formatDistance, formatFigure, formatFrequency } from '@/lib/format/figures';
import { getSiteLabel, SITE_IDS } from '@/lib/link/sites';

import { renderAvailabilitySection, renderCapacitySection } from './availabilitySections';
import { getExpectedLevelLabel, renderBudgetSection } from './budgetSection';
import { renderSiteBadge } from './elements';
import { html, type Markup } from './markup';
import { renderMeasurementsSection } from './measurementsSection';
import { renderMethodsSection } from './methodsSection';
import { renderProfileSection } from './profileSection';
import type { Report } from './report';
import { renderAimingSection, renderSitesSection } from './siteSections';
import { STYLESHEET } from './stylesheet';

function renderPageLabel(title: string, time: Date): Markup {
  return html`<div class="page-label">
    <p><strong>Clearhop</strong> · ${title}</p>
    <p>${format(time, 'd MMMM yyyy')}</p>
  </div>`;
}

function renderHeader(report: Report): Markup {
  const { link, analysis, settings, time } = report;
  const figures = [
    ['Distance', formatDistance(analysis.results.distanceKm, settings)],
    ['Frequency', formatFrequency(link.freqGHz)],
    [getExpectedLevelLabel(report), formatFigure(analysis.budget.expectedRxDbm, 'dBm')],
    ['Fade margin', formatFigure(analysis.budget.fadeMarginDb, 'dB', 1)],
    ['Availability', formatAvailability(analysis.availability.annual, 'symbol')],
  ];
  return html`
    <header>
      ${renderPageLabel('Microwave link report', time)}
      <h1>${link.name}</h1>
      <div class="names">
        ${SITE_IDS.map((id) => html`<p>${renderSiteBadge(id)} ${getSiteLabel(link[`site${id}`], id)}</p>`)}
      </div>
      <dl class="figures">
        ${figures.map(
          ([label, value]) =>
            html`<div>
              <dt>${label}</dt>
              <dd>${value}</dd>
            </div>`,
        )}
      </dl>
    </header>
  `;
}

/** A self-contained HTML document that prints on one or two A4 pages. */
export function writeReport(report: Report): string {
  const sections = [
    renderHeader(report),
    renderProfileSection(report),
    html`<div class="columns">${renderSitesSection(report)}${renderAimingSection(report)}</div>`,
    html`<div class="columns">
      ${renderBudgetSection(report)}${renderAvailabilitySection(report)}
    </div>`,
    renderCapacitySection(report),
    renderMeasurementsSection(report),
    renderMethodsSection(report),
    // Identifies the second page.
    html`<footer>${renderPageLabel(report.link.name, report.time)}</footer>`,
  ];
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <title>${report.link.name}</title>
        ${STYLESHEET}
      </head>
      <body>
        ${sections}
      </body>
    </html>`.html;
}
