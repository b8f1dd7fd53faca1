export const update = {
  required: 'Update Tallywalk to get changes. You can keep working, and your work is still sent.',
  requiredShort: 'Update Tallywalk',
  skippedRecords: "Update Tallywalk to see everything. Some records can't be shown.",
} as const;
