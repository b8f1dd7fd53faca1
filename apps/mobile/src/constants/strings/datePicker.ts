export const DATE_PICKER_STRINGS = { cancel: 'Cancel', confirm: 'Done' };
