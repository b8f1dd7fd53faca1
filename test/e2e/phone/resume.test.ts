import type { Page } from '@playwright/test';
import range from 'lodash/range.js';
import { expect, test } from '../support';
import { getButton, getDialogButton, startInspection } from '../support/inspectionActions';

const LONG_TEXT =
  ': the floor, skirting boards and corners are free of dust, marks, litter and standing water';
const CARD_GAP = 8;

const getLabel = (itemNumber: number) =>
  `Item ${itemNumber}${itemNumber % 3 === 0 ? LONG_TEXT : ''}`;
const getTopRating = (phone: Page, itemNumber: number) =>
  phone.getByLabel(`${getLabel(itemNumber)}, 5 of 5`, { exact: true });

async function startMixedRun(openPhone, organisation, itemCount: number) {
  const items = range(1, itemCount + 1).map((itemNumber) => ({ label: getLabel(itemNumber) }));
  const template = await organisation.createTemplate({ name: 'Mixed heights', items });
  const phone = await openPhone(organisation.inspector);
  await startInspection(phone, { ...organisation, template });
  return phone;
}

/** Runs in the page. The card of `rating` must be whole and first, with no gap or overlap below it. */
function listLayoutFaults(rating: HTMLElement, cardGap: number) {
  let list = rating;
  while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
  const viewport = list.getBoundingClientRect();
  const getCardBox = (ratings: Element) => ratings.parentElement.getBoundingClientRect();
  const target = getCardBox(rating.parentElement);
  const cards = [...list.querySelectorAll('[role="radiogroup"]')]
    .map(getCardBox)
    .filter(({ top, bottom }) => bottom > viewport.top && top < viewport.bottom)
    .sort((first, second) => first.top - second.top);
  const maxMargin = 2 * cardGap;
  const isAtEnd = list.scrollHeight - list.scrollTop - list.clientHeight <= maxMargin;
  const faults = {
    hidden: !rating.checkVisibility({ opacityProperty: true }),
    clipped: target.top < viewport.top - 1 || target.bottom > viewport.bottom + 1,
    notFirst: !isAtEnd && target.top - viewport.top > maxMargin,
    blankBottom: !(viewport.bottom - cards.at(-1)?.bottom <= maxMargin),
    unevenGaps: cards
      .slice(1)
      .some((card, index) => Math.abs(card.top - cards[index].bottom - cardGap) > 1),
  };
  return Object.keys(faults).filter((name) => faults[name]);
}

async function expectListAt(phone: Page, itemNumber: number) {
  await expect
    .poll(() => getTopRating(phone, itemNumber).evaluate(listLayoutFaults, CARD_GAP), {
      message: `layout at item ${itemNumber}`,
      intervals: [20],
    })
    .toEqual([]);
}

test('continues at every stopping point of 60 items with mixed heights', async ({
  openPhone,
  organisation,
}) => {
  test.slow();
  const phone = await startMixedRun(openPhone, organisation, 60);

  for (const itemNumber of range(1, 60)) {
    await getTopRating(phone, itemNumber).tap();
    await getButton(phone, 'Back').tap();
    await getButton(phone, /^Continue/).press('Enter');
    await expectListAt(phone, itemNumber + 1);
  }
});

test('goes to an unrated item far into 500 items with mixed heights', async ({
  openPhone,
  organisation,
}) => {
  const phone = await startMixedRun(openPhone, organisation, 500);
  await getButton(phone, 'Full marks for 500 left').tap();

  // Each step ends above the previous one, so the cleared item is the first unrated.
  for (const scrollStepPx of [200_000, -15_000, -25_000]) {
    const headings = phone.getByRole('heading', { level: 2 });
    const readCentreHeading = () =>
      headings.evaluateAll(
        (elements) =>
          elements.find((element) => Math.abs(element.getBoundingClientRect().y - 400) < 150)
            ?.textContent,
      );
    const previousNumber = parseInt(await readCentreHeading());
    let itemNumber;
    const list = await headings.first().evaluateHandle((element) => {
      while (getComputedStyle(element).overflowY !== 'auto') element = element.parentElement;
      return element;
    });
    const scrollTop = (await list.evaluate((element) => element.scrollTop)) + scrollStepPx;
    await expect(async () => {
      // Repeated, because the list realigns itself until its jump to an item has settled.
      await list.evaluate((element, top) => element.scroll({ top }), scrollTop);
      itemNumber = parseInt(await readCentreHeading());
      expect(Math.abs(itemNumber - previousNumber)).toBeGreaterThan(50);
    }).toPass();
    await getButton(phone, `Clear the answer for ${getLabel(itemNumber)}`).tap();
    await getButton(phone, 'Submit').tap();
    await getDialogButton(phone, 'Go to the first missing answer').tap();
    await expectListAt(phone, itemNumber);
  }
});

test('continues at every stopping point of a template with sections', async ({
  openPhone,
  organisation,
}) => {
  const getSection = (itemNumber: number) => `Section ${Math.ceil(itemNumber / 3)}`;
  const items = range(1, 19).map((itemNumber) => ({
    label: getLabel(itemNumber),
    section: getSection(itemNumber),
  }));
  const template = await organisation.createTemplate({ name: 'Sections', items });
  const phone = await openPhone(organisation.inspector);
  await startInspection(phone, { ...organisation, template });
  const getHeadingTop = async (name: string) =>
    (await phone.getByRole('heading', { name, exact: true }).boundingBox()).y;
  await getTopRating(phone, 1).tap({ trial: true });
  const expectedTop = await getHeadingTop(getSection(1));

  for (const itemNumber of range(2, 15)) {
    await getTopRating(phone, itemNumber - 1).tap();
    await getButton(phone, 'Back').tap();
    await getButton(phone, /^Continue/).press('Enter');
    const name =
      itemNumber % 3 === 1 ? getSection(itemNumber) : `${itemNumber}. ${getLabel(itemNumber)}`;
    await expect
      .poll(async () => Math.abs((await getHeadingTop(name)) - expectedTop), { message: name })
      .toBeLessThan(2 * CARD_GAP);
  }
});
