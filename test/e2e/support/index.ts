export { expect } from '@playwright/test';
export {
  openLink,
  pickDate,
  restartPhone,
  setSwitches,
  signIn,
  submitSignIn,
  takePhoto,
} from '../../../dev/browser/pageActions';
export { expectAccessible } from './accessibility';
export { test } from './fixtures';
