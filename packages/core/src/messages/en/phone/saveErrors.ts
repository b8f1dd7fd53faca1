export const saveErrors = {
  storage_full: "That wasn't saved. Free up some space on this phone and try again.",
  unexpected: "That wasn't saved, because something went wrong in the app. Try again.",
} as const;
