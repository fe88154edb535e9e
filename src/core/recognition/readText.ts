import { rotateSize, type QuarterTurns } from '../geometry';
import type { OcrEngine, TextBlock } from '../model';
import { findUprightTurns, isConclusivePass, normalizeTurns } from './orientation';
import {
  createRegion,
  mapBlockBoxes,
  mapFromTile,
  rotateBlocks,
  type SourceImage,
} from './regions';
import { addSidewaysBlocks } from './sidewaysText';
import { getBands, isLongPage, joinBands } from './tiles';

interface PageText {
  quarterTurns: QuarterTurns;
  /** In the coordinates of the page after `quarterTurns`. */
  textBlocks: TextBlock[];
}

/** One pass over the page as it is after `quarterTurns`. */
async function readText(
  engine: OcrEngine,
  image: SourceImage,
  quarterTurns: QuarterTurns,
): Promise<PageText> {
  const bands = [];
  for (const band of getBands(rotateSize(image, quarterTurns))) {
    const blocks = await engine.recognize(image.uri, createRegion(band, quarterTurns));
    const textBlocks = blocks.map((block) => mapBlockBoxes(block, (box) => mapFromTile(box, band)));
    bands.push({ band, textBlocks });
  }
  return { quarterTurns, textBlocks: joinBands(bands) };
}

/** Finds the page's rotation and reads it upright, so that every rotation gives the same result. */
export async function readUprightText(engine: OcrEngine, image: SourceImage): Promise<PageText> {
  // Only a tall page is split into bands, so a long receipt on its side is first stood on end.
  const turnOrder: QuarterTurns[] = isLongPage(rotateSize(image, 1)) ? [1, 3, 0, 2] : [0, 1, 3, 2];
  const firstPass = await readText(engine, image, turnOrder[0]);
  const passes = [firstPass];
  if (!engine.readsAllDirections && !isConclusivePass(firstPass.textBlocks)) {
    for (const turns of turnOrder.slice(1)) passes.push(await readText(engine, image, turns));
  }
  const allBlocks = passes.flatMap((pass) =>
    rotateBlocks(pass.textBlocks, normalizeTurns(-pass.quarterTurns)),
  );
  const quarterTurns = findUprightTurns(allBlocks, image);
  return (
    passes.find((pass) => pass.quarterTurns === quarterTurns) ??
    readText(engine, image, quarterTurns)
  );
}

/** Adds the lines that run up or down the page. */
export async function addSidewaysText(
  engine: OcrEngine,
  image: SourceImage,
  pageText: PageText,
): Promise<TextBlock[]> {
  let { textBlocks } = pageText;
  if (engine.readsAllDirections) return textBlocks;
  for (const extraTurns of [1, 3]) {
    const pass = await readText(engine, image, normalizeTurns(pageText.quarterTurns + extraTurns));
    textBlocks = addSidewaysBlocks(
      textBlocks,
      rotateBlocks(pass.textBlocks, normalizeTurns(-extraTurns)),
    );
  }
  return textBlocks;
}
