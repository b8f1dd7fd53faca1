export { expect } from '@playwright/test';
export {
  pickDate,
  restartPhone,
  setSwitches,
  signIn,
  submitSignIn,
  takePhoto,
} from '../../../dev/browser/pageActions';
export { expectAccessible } from './accessibility';
export { test } from './fixtures';
