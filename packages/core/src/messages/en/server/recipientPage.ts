export const recipientPage = {
  score: 'Score {{score}} out of 100',
  photo: '{{label}}, photo {{photoNumber}} of {{photoCount}}',
  downloadPdf: 'Download PDF',
  footer:
    'Made with Tallywalk. Anyone with this link can read the report for {{dayCount}} days after it was sent. Download the PDF to keep it.',
  notFound: {
    title: "This link doesn't open a report",
    cause:
      "A link works for {{dayCount}} days, and only while you are on the site's recipient list.",
    advice:
      'If you copied it, check that you have all of it. Otherwise, ask the people who sent the e-mail for a PDF of the report.',
  },
  unavailable: {
    title: "We can't open the report just now",
    advice: 'The problem is on our side. Try again in a minute.',
  },
} as const;
