import { PALETTE } from '@tallywalk/core';
import type {
  Column,
  Content,
  StyleDictionary,
  TDocumentDefinitions,
  TFontDictionary,
} from 'pdfmake/interfaces';
import { createLogoSvg, createScoreRingSvg } from '../inspections/documentSvg';
import type {
  DocumentChip,
  DocumentItem,
  InspectionDocument,
} from '../inspections/inspectionDocument';
import { createTextShaper, MAIN_FONT, PLACEHOLDER, type PdfFonts, type TextRun } from './pdfFonts';

// Lengths are in points. Text columns have fixed widths, because only those break a long word.
const PAGE_WIDTH = 595.28;
const PAGE_MARGIN = 42;
const CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN;
const HERO_HEIGHT = 84;
const RING_SIZE = 104;
const SUMMARY_WIDTH = CONTENT_WIDTH - RING_SIZE - 24;
const FIELD_LABEL_WIDTH = 72;
const CHIP_WIDTH = 56;
const CHIP_HEIGHT = 18;
const GAP = 8;
const PHOTO_WIDTH = (CONTENT_WIDTH - 2 * GAP) / 3;
const ATTACHMENT_NAME = 'Original text.txt';
const INCOMPLETE_TEXT_NOTICE =
  `Some characters can't be printed in this PDF and are shown as ${PLACEHOLDER}. ` +
  `The full text is in the online report, and in the file "${ATTACHMENT_NAME}" attached to this PDF.`;

const STYLES: StyleDictionary = {
  heading: { fontSize: 20, bold: true, lineHeight: 1 },
  subheading: { fontSize: 12, color: PALETTE.mutedText, margin: [0, 3, 0, 10] },
  sectionHeading: { fontSize: 13, bold: true, color: PALETTE.primary, margin: [0, 20, 0, 4] },
  footer: {
    fontSize: 7.5,
    lineHeight: 1,
    color: PALETTE.mutedText,
    margin: [PAGE_MARGIN, 14, PAGE_MARGIN, 0],
  },
};

/** The input of the worker thread, which must be serialisable. */
export interface PdfTask {
  definition: TDocumentDefinitions;
  fonts: TFontDictionary;
  footerText: Column;
  /** Shapes each distinct word once, which is several times faster. */
  fontLayoutCache: boolean;
}

type TextShaper = (text: string) => TextRun[];

function createRule(colour: string): Content {
  return { canvas: [{ type: 'rect', x: 0, y: 0, w: CONTENT_WIDTH, h: 0.75, color: colour }] };
}

function createChip({ text, tone }: DocumentChip): Column {
  const color = PALETTE[`${tone}Tint`];
  return {
    width: CHIP_WIDTH,
    stack: [
      { canvas: [{ type: 'rect', x: 0, y: 0, w: CHIP_WIDTH, h: CHIP_HEIGHT, r: 6, color }] },
      {
        text,
        bold: true,
        fontSize: 9,
        color: PALETTE[tone],
        alignment: 'center',
        relativePosition: { y: 3.5 - CHIP_HEIGHT },
      },
    ],
  };
}

function createHero(organisationName: TextRun[]): Content[] {
  const curvePath = `M330 ${HERO_HEIGHT}Q470 72 520 0H${PAGE_WIDTH}V${HERO_HEIGHT}Z`;
  const svg = `<svg viewBox="0 0 ${PAGE_WIDTH} ${HERO_HEIGHT}">
    <rect width="100%" height="100%" fill="${PALETTE.primary}"/><path d="${curvePath}" fill="${PALETTE.primaryDark}"/>
  </svg>`;
  const titleLeft = PAGE_MARGIN + 46;
  return [
    { svg, width: PAGE_WIDTH, absolutePosition: { x: 0, y: 0 } },
    {
      svg: createLogoSvg(PALETTE.onPrimary),
      width: 38,
      absolutePosition: { x: PAGE_MARGIN - 2, y: 23 },
    },
    {
      absolutePosition: { x: titleLeft, y: 24 },
      color: PALETTE.onPrimary,
      lineHeight: 1,
      stack: [{ text: 'Inspection report', fontSize: 17, bold: true }, { text: organisationName }],
    },
  ];
}

function createSummary(document: InspectionDocument, shapeText: TextShaper): Content {
  const fields = document.fields.map(([label, value]): Content => ({
    marginBottom: 2,
    columns: [
      { text: label, width: FIELD_LABEL_WIDTH, color: PALETTE.mutedText },
      { text: shapeText(value), width: SUMMARY_WIDTH - FIELD_LABEL_WIDTH },
    ],
  }));
  return {
    marginTop: HERO_HEIGHT - PAGE_MARGIN + 24,
    columns: [
      {
        width: SUMMARY_WIDTH,
        stack: [
          { text: shapeText(document.heading), style: 'heading' },
          { text: shapeText(document.subheading), style: 'subheading' },
          ...fields,
        ],
      },
      { text: '' },
      {
        width: RING_SIZE,
        stack: [
          { svg: createScoreRingSvg(document.score), width: RING_SIZE },
          {
            text: document.score.text,
            fontSize: 25,
            bold: true,
            alignment: 'center',
            relativePosition: { y: -RING_SIZE / 2 - 15.5 },
          },
          {
            columns: [createChip(document.score.band)],
            margin: [(RING_SIZE - CHIP_WIDTH) / 2, GAP, 0, 0],
          },
        ],
      },
    ],
  };
}

function createItem(
  { label, rating, note, photoIds }: DocumentItem,
  shapeText: TextShaper,
): Content[] {
  const textWidth = CONTENT_WIDTH - CHIP_WIDTH - GAP;
  const text: Content[] = [{ text: shapeText(label), bold: true, marginTop: 3 }];
  if (note) text.push({ text: shapeText(note), marginTop: 2 });
  const rows: Content[] = [{ columns: [{ width: textWidth, stack: text }, createChip(rating)] }];
  if (photoIds.length > 0) {
    rows.push({
      marginTop: 6,
      marginBottom: 3,
      columns: photoIds.map((image) => ({
        width: 'auto',
        stack: [{ image, fit: [PHOTO_WIDTH, PHOTO_WIDTH] }],
      })),
    });
  }
  return [{ stack: rows, columnGap: GAP, margin: [0, 6] }, createRule(PALETTE.border)];
}

function createSections({ sections }: InspectionDocument, shapeText: TextShaper): Content[] {
  return sections.flatMap(({ heading, items }) =>
    items.map((item, itemIndex) => ({
      // The heading shares a block with its first item, so that it cannot end a page.
      unbreakable: true,
      stack: [
        itemIndex === 0
          ? [{ text: heading, style: 'sectionHeading' }, createRule(PALETTE.primary)]
          : [],
        createItem(item, shapeText),
      ],
    })),
  );
}

function createNotice(text: TextRun[]): Content {
  return {
    marginTop: 14,
    layout: 'noBorders',
    table: {
      widths: ['*'],
      body: [
        [
          {
            text,
            fontSize: 9,
            color: PALETTE.warning,
            fillColor: PALETTE.warningTint,
            margin: [10, 6],
          },
        ],
      ],
    },
  };
}

/** `images` maps each photo id of `document` to a data URL. */
export function createPdfTask(
  document: InspectionDocument,
  images: Record<string, string>,
  fonts: PdfFonts,
): PdfTask {
  const { shapeText, incompleteTexts, fitsLayoutCache } = createTextShaper(fonts);
  const header = [
    createHero(shapeText(document.organisationName)),
    createSummary(document, shapeText),
  ];
  const definition: TDocumentDefinitions = {
    version: '1.7',
    language: 'en',
    displayTitle: true,
    info: { title: document.title, author: document.organisationName, creator: 'Tallywalk' },
    pageSize: 'A4',
    pageMargins: [PAGE_MARGIN, PAGE_MARGIN, PAGE_MARGIN, 56],
    defaultStyle: { font: MAIN_FONT, fontSize: 10, lineHeight: 1.15, color: PALETTE.text },
    styles: STYLES,
    images,
    content: [header, createSections(document, shapeText)],
  };
  if (incompleteTexts.size > 0) {
    header.push(createNotice(shapeText(INCOMPLETE_TEXT_NOTICE)));
    const attachment = Buffer.from([...incompleteTexts].join('\n\n')).toString('base64');
    definition.files = { [ATTACHMENT_NAME]: { src: `data:text/plain;base64,${attachment}` } };
  }

  const footerRuns = shapeText(`${document.heading} · ${document.subheading}`);
  return {
    definition,
    fonts: fonts.files,
    footerText: { text: footerRuns, width: CONTENT_WIDTH - 80 },
    fontLayoutCache: fitsLayoutCache(),
  };
}
