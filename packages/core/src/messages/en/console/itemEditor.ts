export const itemEditor = {
  "scale": "0 to {{maxRating}}",
  "customLabels": "Your own words",
  "answerGroups": {
    "rating": "Rating",
    "other": "Other answers"
  },
  "types": {
    "number": "Number",
    "choice": "Choice",
    "text": "Text",
    "signature": "Signature"
  },
  "fields": {
    "label": "Label",
    "answer": "Answer",
    "weight": "Weight",
    "ratingLabels": "Words on the buttons",
    "minValue": "Lowest allowed",
    "maxValue": "Highest allowed",
    "unit": "Unit",
    "options": "Choices",
    "allowsMultiple": "Allow more than one",
    "isRequired": "Required",
    "isCritical": "Critical",
    "photoRequirement": "Photo",
    "failureReasons": "Reasons for failing",
    "guidance": "Guidance"
  },
  "hints": {
    "ratingLabels": "One on each line, from worst to best.",
    "options": "One on each line. A choice is recorded, not scored.",
    "limits": "A number outside a limit fails. With no limit, it is recorded and not scored.",
    "isRequired": "Inspectors can’t submit without an answer or N/A.",
    "isCritical": "If it fails, the inspection fails, whatever its score.",
    "failureReasons": "One on each line, such as “Streaks”. Inspectors tap them instead of typing.",
    "guidance": "What to look for. Inspectors open it when they need it."
  },
  "flags": {
    "yes": "Yes",
    "no": "No"
  },
  "photoRequirements": {
    "none": "Optional",
    "on_failure": "Needs a photo if it fails",
    "always": "Needs a photo"
  },
  "failure": {
    "label": "Fails at",
    "criticalLabel": "At which rating does it fail the inspection?",
    "choose": "Choose a rating",
    "automatic": "By the pass mark: {{ratings}}",
    "orWorse": "{{rating}} or worse",
    "never": "Never"
  },
  "errors": {
    "labelCount": "Enter from 2 to {{maxCount}} ratings, one on each line",
    "criticalRating": "Choose the rating at which this critical item fails",
    "criticalLimit": "A critical number needs a limit"
  },
  "summary": {
    "invalid": "Check its options",
    "options_one": "{{count, number}} choice",
    "options_other": "{{count, number}} choices",
    "reasons_one": "{{count, number}} reason",
    "reasons_other": "{{count, number}} reasons"
  },
  "preview": {
    "title": "On the phone",
    "hint": "Try a rating",
    "chooseAny": "Choose all that apply",
    "number": "Number",
    "text": "Your answer",
    "signature": "Sign",
    "note": "Add a note"
  },
  "requirements": {
    "required": "Required",
    "optional": "Optional"
  },
} as const;
