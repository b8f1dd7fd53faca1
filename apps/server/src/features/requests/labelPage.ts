import { randomUUID } from 'node:crypto';
import { LIMITS } from '@tallywalk/core';
import { html, type Html } from '../../html';
import type { ServerI18n } from '../../i18n';
import type { FormFields } from '../photos/multipartForm';
import type { RequestPage } from './pageSender';
import type { Label } from './requestQueries';

export interface FormState {
  /** What the sender typed. */
  fields: FormFields;
  errors: FormFields;
  /** Says why the request was not sent. */
  notice?: string;
}

type FieldName = 'description' | 'photo' | 'name' | 'email';

function renderForm({ t }: ServerI18n, labelToken: string, { fields, errors }: FormState): Html {
  function renderField(name: FieldName, renderInput: (attributes: Html) => Html, hint = '') {
    const note = errors[name] ?? hint;
    const attributes = html`id="${name}" name="${name}"
    ${note !== '' && html`aria-describedby="${name}-note"`}
    ${name in errors && html`aria-invalid="true"`}`;
    return html`<div class="field">
      <label for="${name}">${t(`common.requests.fields.${name}`)}</label>
      ${renderInput(attributes)}
      ${
        note !== '' &&
        html`<p id="${name}-note" class="${name in errors ? 'issue' : 'caption'}">${note}</p>`
      }
    </div>`;
  }

  const { submissionId = randomUUID(), description = '', name = '', email = '' } = fields;
  // With `image/*`, Android offers the camera, and iOS converts a HEIC photo to JPEG.
  // prettier-ignore
  return html`<form method="post" action="/a/${labelToken}" enctype="multipart/form-data">
    <input type="hidden" name="submissionId" value="${submissionId}" />
    ${renderField('description', (attributes) =>
      html`<textarea ${attributes} rows="4" maxlength="${LIMITS.noteLength}" dir="auto" required>${description}</textarea>`)}
    ${renderField('photo', (attributes) => html`<input type="file" ${attributes} accept="image/*" />`)}
    ${renderField('name', (attributes) =>
      html`<input type="text" ${attributes} value="${name}" maxlength="${LIMITS.nameLength}" autocomplete="name" dir="auto" />`)}
    ${renderField('email', (attributes) =>
      html`<input type="email" ${attributes} value="${email}" maxlength="${LIMITS.emailLength}" autocomplete="email" />`,
      t('server.requestPages.emailHint'))}
    <button class="button" type="submit">${t('common.requests.send')}</button>
  </form>`;
}

/** `appUrl` is `null` where the system itself opens the app from a label. */
export function createLabelPage(
  i18n: ServerI18n,
  { labelToken, areaName, siteName, assigneeId }: Label,
  appUrl: string | null,
  form: FormState = { fields: {}, errors: {} },
): RequestPage {
  const { t } = i18n;
  const hasForm = assigneeId !== null;
  const renderAppLink = (className: string) =>
    appUrl !== null &&
    html`<a class="${className}" href="${appUrl}">${t('common.appLinks.open')}</a>`;
  const staffContent = html`<p>${t('server.requestPages.staffOnly')}</p>
    ${renderAppLink('button') || html`<p>${t('server.requestPages.installApp')}</p>`}`;
  const content = html`<section class="card">
      <div>
        <h1 dir="auto">${areaName}</h1>
        <p class="muted" dir="auto">${siteName}</p>
      </div>
      ${
        form.notice !== undefined &&
        html`<p class="progress error" role="alert">
          <strong>${t('server.requestPages.notSent')}</strong> ${form.notice}
        </p>`
      }
      ${hasForm ? renderForm(i18n, labelToken, form) : staffContent}
    </section>
    ${
      hasForm &&
      appUrl !== null &&
      html`<p class="staff">${t('server.requestPages.forStaff')} ${renderAppLink('link')}</p>`
    }`;
  return { i18n, title: `${areaName} · ${siteName}`, content };
}
