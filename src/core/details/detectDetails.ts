import { getBoxArea, getCoverage } from '../geometry';
import type { Detail, PageRecognition, ScanMode } from '../model';
import { analyzeText } from './analyzeText';
import { findScanSpans } from './findDetailSpans';
import { buildPageLayout, type PageLayout } from './layout/pageLayout';
import { locateIdentitySpan, locateSpan } from './layout/spanBoxes';
import { findCaptionedFields } from './regions/captionedFields';
import { findLaserImages } from './regions/laserImages';
import { findMrzZones } from './regions/mrzZones';
import { findPictures } from './regions/pictures';
import type { AnalyzedText, DetailSpan } from './types';

/** The long side of an ID-1 card over its short side. */
const CARD_ASPECT_RATIO = 85.6 / 54;
const CARD_ASPECT_TOLERANCE = 0.08;
const MIN_REDUNDANT_COVERAGE = 0.99;

function isCardShaped({ width, height }: PageRecognition): boolean {
  const aspectRatio = Math.max(width, height) / Math.min(width, height);
  return Math.abs(aspectRatio - CARD_ASPECT_RATIO) <= CARD_ASPECT_TOLERANCE;
}

function locateTextDetails(layout: PageLayout, analysis: AnalyzedText, spans: DetailSpan[]) {
  const regions = [
    ...findMrzZones(layout, analysis.mrzLines),
    ...(analysis.isIdentityDocument
      ? [...findCaptionedFields({ ...analysis, layout, spans }), ...findLaserImages(layout, spans)]
      : []),
  ];
  const isInRegion = ({ box }: Detail) =>
    regions.some((region) => getCoverage(box, region.box) >= MIN_REDUNDANT_COVERAGE);
  const locate = analysis.isIdentityDocument ? locateIdentitySpan : locateSpan;
  const spanDetails = spans
    .filter((span) => !locateSpan(layout, span).every(isInRegion))
    .flatMap((span) => locate(layout, span));
  return [...spanDetails, ...regions];
}

/** Finds the personal details of a whole scan: one list a page, with boxes ready to paint. */
export function detectDetails(
  pages: readonly PageRecognition[],
  { mode }: { mode: ScanMode },
): Detail[][] {
  const layouts = pages.map(buildPageLayout);
  const analyses: AnalyzedText[] = [];
  for (const [index, page] of pages.entries()) {
    // The back of a card often has nothing that says what it is.
    const isCardBack = index > 0 && analyses[index - 1].isIdentityDocument && isCardShaped(page);
    analyses.push(
      analyzeText(layouts[index].text, {
        layout: layouts[index],
        hasFace: page.faces.length > 0,
        mode: isCardBack ? 'id' : mode,
      }),
    );
  }
  return findScanSpans(analyses).map((spans, index) =>
    [
      ...findPictures(pages[index]),
      ...locateTextDetails(layouts[index], analyses[index], spans),
    ].filter(({ box }) => getBoxArea(box) > 0),
  );
}
