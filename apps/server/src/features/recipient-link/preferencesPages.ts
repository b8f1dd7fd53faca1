import {
  DELIVERY_MODES,
  getLanguageLocale,
  LANGUAGE_NAMES,
  LANGUAGES,
  type RecipientChoice,
  type RecipientSetting,
} from '@tallywalk/core';
import uniq from 'lodash/uniq.js';
import { html, type Html } from '../../html';
import type { ServerI18n } from '../../i18n';
import { createMessagePage, type Page } from './pages';

/** It names no site, because a forwarded e-mail carries its link to people of other clients. */
export interface PreferencesView {
  i18n: ServerI18n;
  organisationName: string;
  email: string;
  /** The page's own path, with its token. */
  path: string;
  /** One for each site that lists the address and is not archived. */
  settings: RecipientSetting[];
  choice: RecipientChoice | undefined;
  summaryTimeMs: number;
}

interface FormOption {
  type: 'radio' | 'checkbox';
  name: string;
  value: string;
  isChecked: boolean;
  label: string;
  hint?: string;
}

function renderOption({ type, name, value, isChecked, label, hint }: FormOption): Html {
  return html`<label class="option">
    <input type="${type}" name="${name}" value="${value}" ${isChecked && html`checked`} />
    <span><strong>${label}</strong> ${hint !== undefined && html`<small>${hint}</small>`}</span>
  </label>`;
}

function renderModeField({ i18n, settings, choice, summaryTimeMs }: PreferencesView): Html {
  const { t } = i18n;
  const modes = uniq(settings.map(({ deliveryMode }) => deliveryMode));
  const currentValue =
    modes.length > 1 ? 'unchanged' : (modes[0] ?? choice?.deliveryMode ?? 'immediate');
  const time = `${i18n.formatClockTime(summaryTimeMs)} (${i18n.formatTimeZone()})`;
  const renderMode = (value: string, label: string, hint?: string) =>
    renderOption({
      type: 'radio',
      name: 'deliveryMode',
      value,
      isChecked: value === currentValue,
      label,
      hint,
    });
  return html`<fieldset>
    <legend>${t('server.preferencesPage.scores')}</legend>
    ${modes.length > 1 && renderMode('unchanged', t('server.preferencesPage.unchanged'))}
    ${DELIVERY_MODES.map((mode) =>
      renderMode(
        mode,
        t(`common.deliveryModes.${mode}.label`),
        t(`common.deliveryModes.${mode}.hint`, { time }),
      ),
    )}
  </fieldset>`;
}

/** A recipient can decline the review, and withdraw that. Only an admin turns it on. */
function renderReviewField({
  i18n,
  organisationName,
  settings,
  choice,
}: PreferencesView): Html | false {
  const { t } = i18n;
  const isOn = settings.some(({ receivesMonthlyReport }) => receivesMonthlyReport);
  if (!isOn && !choice?.declinesMonthlyReport) return false;
  const state = isOn ? 'on' : 'declined';
  const name = 'allowsMonthlyReport';
  const hint = t(`server.preferencesPage.review.${state}.hint`, { organisationName });
  return html`<fieldset>
    <legend>${t('server.preferencesPage.review.legend')}</legend>
    <input type="hidden" name="${name}" value="false" />
    ${renderOption({ type: 'checkbox', name, value: 'true', isChecked: isOn, label: t(`server.preferencesPage.review.${state}.label`), hint })}
  </fieldset>`;
}

function renderLanguageField({ t, language: currentLanguage }: ServerI18n): Html {
  return html`<fieldset class="columns">
    <legend>${t('server.preferencesPage.language')}</legend>
    ${LANGUAGES.map((language) =>
      renderOption({
        type: 'radio',
        name: 'locale',
        value: getLanguageLocale(language),
        isChecked: language === currentLanguage,
        label: LANGUAGE_NAMES[language],
      }),
    )}
  </fieldset>`;
}

function renderUnsubscribeForm(
  { i18n: { t }, organisationName, path }: PreferencesView,
  buttonClass: string,
): Html {
  return html`<form method="post" action="${path}/unsubscribe">
    <p>${t('server.preferencesPage.unsubscribe.text', { organisationName })}</p>
    <input type="hidden" name="List-Unsubscribe" value="One-Click" />
    <button class="${buttonClass}">${t('server.preferencesPage.unsubscribe.button')}</button>
  </form>`;
}

function renderPreferencesLink({ i18n: { t }, path }: PreferencesView): Html {
  return html`<a class="button outlined" href="${path}">${t('server.preferencesPage.title')}</a>`;
}

function createPage(
  view: PreferencesView,
  title: string,
  body: Html,
  secondCard: Html | false = false,
): Page {
  const { i18n, organisationName, email } = view;
  const content = html`<section class="card">
      <div>
        <h1>${title}</h1>
        <p class="address">${email.split(/(?=@)/).map((part) => html`${part}<wbr />`)}</p>
      </div>
      ${body}
    </section>
    ${secondCard && html`<section class="card">${secondCard}</section>`}`;
  return {
    i18n,
    title,
    headerTitle: i18n.t('server.preferencesPage.header'),
    senderName: organisationName,
    content,
  };
}

export function createPreferencesPage(
  view: PreferencesView,
  { isSaved }: { isSaved: boolean },
): Page {
  const { i18n, path, settings, choice } = view;
  const { t } = i18n;
  const sitesText = t(`server.preferencesPage.${settings.length > 0 ? 'sites' : 'noSites'}`);
  const savedNotice = html`<div class="notices" role="status">
    <p class="success">${t('server.preferencesPage.saved')}</p>
  </div>`;
  const isUnsubscribed = choice?.deliveryMode === 'none' && choice.declinesMonthlyReport;
  return createPage(
    view,
    t('server.preferencesPage.title'),
    html`<p class="muted">${sitesText}</p>
      ${isSaved && savedNotice}
      <form method="post" action="${path}">
        ${renderModeField(view)} ${renderReviewField(view)} ${renderLanguageField(i18n)}
        <button class="button">${t('server.preferencesPage.save')}</button>
      </form>`,
    !isUnsubscribed &&
      html`<h2>${t('server.preferencesPage.unsubscribe.title')}</h2>
        ${renderUnsubscribeForm(view, 'button outlined')}`,
  );
}

/** For a mail program that opens the `List-Unsubscribe` address in a browser. */
export function createUnsubscribePage(view: PreferencesView): Page {
  const title = view.i18n.t('server.preferencesPage.unsubscribe.title');
  return createPage(
    view,
    title,
    html`${renderUnsubscribeForm(view, 'button')} ${renderPreferencesLink(view)}`,
  );
}

export function createUnsubscribedPage(view: PreferencesView): Page {
  const { i18n, organisationName } = view;
  const text = i18n.t('server.preferencesPage.unsubscribed.text', { organisationName });
  return createPage(
    view,
    i18n.t('server.preferencesPage.unsubscribed.title'),
    html`<p>${text}</p>
      ${renderPreferencesLink(view)}`,
  );
}

export function createPreferencesErrorPage(
  i18n: ServerI18n,
  errorName: 'notFound' | 'invalid' | 'unavailable',
): Page {
  const { t } = i18n;
  const title = t(`server.preferencesPage.errors.${errorName}.title`);
  const page = createMessagePage(i18n, title, [
    t(`server.preferencesPage.errors.${errorName}.advice`),
  ]);
  return { ...page, headerTitle: t('server.preferencesPage.header') };
}
