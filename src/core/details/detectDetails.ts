import { getBoxArea, getCoverage } from '../geometry';
import type { Detail, PageRecognition, ScanMode } from '../model';
import { findOverlappingSpans } from '../text/spans';
import { analyzeText } from './analyzeText';
import { buildPageLayout, type PageLayout } from './layout/pageLayout';
import { locateIdentitySpan, locateSpan } from './layout/spanBoxes';
import { runRecognizers } from './recognizers/registry';
import { findCaptionedFields } from './regions/captionedFields';
import { findLaserImages } from './regions/laserImages';
import { findMrzZones } from './regions/mrzZones';
import { findPictures } from './regions/pictures';
import { addRepeats, collectScanValues } from './repeats/repeats';
import type { AnalyzedText, DetailSpan, Findings } from './types';

interface DetectionOptions {
  mode: ScanMode;
}

/** The long side of an ID-1 card over its short side. */
const CARD_ASPECT_RATIO = 85.6 / 54;
const CARD_ASPECT_TOLERANCE = 0.08;
const MIN_REDUNDANT_COVERAGE = 0.99;

function isCardShaped({ width, height }: PageRecognition): boolean {
  const aspectRatio = Math.max(width, height) / Math.min(width, height);
  return Math.abs(aspectRatio - CARD_ASPECT_RATIO) <= CARD_ASPECT_TOLERANCE;
}

function findIdentityFields(layout: PageLayout, analysis: AnalyzedText, spans: DetailSpan[]) {
  return [
    ...findCaptionedFields({ ...analysis, layout, spans }),
    ...findLaserImages(layout, spans),
  ];
}

function locateTextDetails(layout: PageLayout, analysis: AnalyzedText, spans: DetailSpan[]) {
  const { mrzLines, isIdentityDocument } = analysis;
  const isInMrzLine = (span: DetailSpan) =>
    findOverlappingSpans(mrzLines, span).some(
      ({ start, end }) => start <= span.start && span.end <= end,
    );
  const locate = isIdentityDocument ? locateIdentitySpan : locateSpan;
  const spanDetails = spans
    .filter((span) => !isInMrzLine(span))
    .flatMap((span) => locate(layout, span));

  const fields = isIdentityDocument ? findIdentityFields(layout, analysis, spans) : [];
  const isInField = ({ box }: Detail) =>
    fields.some((field) => getCoverage(box, field.box) >= MIN_REDUNDANT_COVERAGE);
  return [
    ...spanDetails.filter((detail) => !isInField(detail)),
    ...fields,
    ...findMrzZones(layout, mrzLines),
  ];
}

/** `detectDetails`, pausing after the work on each page so that a caller can free the thread. */
export function* detectDetailsInSteps(
  pages: readonly PageRecognition[],
  { mode }: DetectionOptions,
): Generator<void, Detail[][]> {
  const pageFindings: (Findings & { layout: PageLayout })[] = [];
  let followsIdentityPage = false;
  for (const page of pages) {
    const layout = buildPageLayout(page);
    // The back of a card often has nothing that says what it is.
    const pageMode = followsIdentityPage && isCardShaped(page) ? 'id' : mode;
    const hasFace = page.faces.length > 0;
    const analysis = analyzeText(layout.text, { layout, hasFace, mode: pageMode });
    followsIdentityPage = analysis.isIdentityDocument;
    pageFindings.push({ ...runRecognizers(analysis), layout });
    yield;
  }

  const scanValues = collectScanValues(pageFindings);
  const pageDetails: Detail[][] = [];
  for (const [index, findings] of pageFindings.entries()) {
    const spans = addRepeats(findings, scanValues);
    const textDetails = locateTextDetails(findings.layout, findings.analysis, spans);
    const details = [...findPictures(pages[index]), ...textDetails];
    pageDetails.push(details.filter(({ box }) => getBoxArea(box) > 0));
    yield;
  }
  return pageDetails;
}

/** Finds the personal details of a whole scan: one list a page, with boxes ready to paint. */
export function detectDetails(
  pages: readonly PageRecognition[],
  options: DetectionOptions,
): Detail[][] {
  const steps = detectDetailsInSteps(pages, options);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
