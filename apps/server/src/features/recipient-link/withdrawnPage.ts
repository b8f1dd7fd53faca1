import { html } from '../../html';
import type { Withdrawal } from '../inspections/voidNotice';
import { renderFields, type Page } from './pages';

export function createWithdrawnPage(withdrawal: Withdrawal): Page {
  const { i18n, organisationName, location, title, text, fields } = withdrawal;
  const content = html`<section class="card">
    <div>
      <h1>${title}</h1>
      <p class="muted" dir="auto">${location}</p>
    </div>
    <div class="notices"><p class="warning">${text}</p></div>
    ${renderFields(fields)}
  </section>`;
  return { i18n, title, senderName: organisationName, content };
}
