import type { Page } from '@playwright/test';
import { getButton } from './inspectionActions';

/** Picks an option in one of the phone's dropdowns. */
export async function selectOption(phone: Page, fieldLabel: string, optionLabel: string) {
  await getButton(phone, new RegExp(`^${fieldLabel}, `)).tap();
  await phone.getByRole('radio', { name: optionLabel, exact: true }).tap();
  await getButton(phone, `${fieldLabel}, ${optionLabel}`).waitFor();
}
