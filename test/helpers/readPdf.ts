const MILLIMETERS_PER_POINT = 25.4 / 72;

/** Converts a PDF rectangle to millimetres from the page's top left. */
function convertToBox(x, y, width, height, pageHeight) {
  const [left, top, w, h] = [x, pageHeight - y - height, width, height].map(
    (points) => points * MILLIMETERS_PER_POINT,
  );
  return { x: left, y: top, w, h };
}

/** Replays the page's transforms to find where each image is painted. */
async function readImages({ OPS, Util }, page, pageHeight) {
  const { fnArray, argsArray } = await page.getOperatorList();
  const images = [];
  const savedMatrices = [];
  let matrix = [1, 0, 0, 1, 0, 0];
  for (const [index, operator] of fnArray.entries()) {
    const args = argsArray[index];
    if (operator === OPS.save || operator === OPS.paintFormXObjectBegin) savedMatrices.push(matrix);
    if (operator === OPS.restore || operator === OPS.paintFormXObjectEnd)
      matrix = savedMatrices.pop();
    if (operator === OPS.transform) matrix = Util.transform(matrix, args);
    if (operator === OPS.paintFormXObjectBegin && args[0]) matrix = Util.transform(matrix, args[0]);
    if (operator === OPS.paintImageXObject) {
      const objects = args[0].startsWith('g_') ? page.commonObjs : page.objs;
      const { width, height, data } = await new Promise((resolve) => objects.get(args[0], resolve));
      const box = convertToBox(matrix[4], matrix[5], matrix[0], matrix[3], pageHeight);
      images.push({ box, data, info: { width, height, channels: data.length / (width * height) } });
    }
  }
  return images;
}

async function readPage(pdfjs, page) {
  const { width, height } = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  return {
    width: width * MILLIMETERS_PER_POINT,
    height: height * MILLIMETERS_PER_POINT,
    text: items
      .map(({ str }) => str)
      .join(' ')
      .replace(/\s+/g, ' ')
      .trim(),
    /** Each box stands on its baseline. */
    textItems: items.map((item) => ({
      text: item.str,
      box: convertToBox(item.transform[4], item.transform[5], item.width, item.height, height),
    })),
    images: await readImages(pdfjs, page, height),
  };
}

/** Opens a PDF with pdf.js. Lengths are in millimetres, and images are raw pixels for sharp. */
export async function readPdf(bytes, password?) {
  const pdfjs = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const loadingTask = pdfjs.getDocument({ data: new Uint8Array(bytes), password });
  try {
    const pdf = await loadingTask.promise;
    const pages = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
      pages.push(await readPage(pdfjs, await pdf.getPage(pageNumber)));
    }
    const { info } = await pdf.getMetadata();
    return { pages, info, text: pages.map(({ text }) => text).join('\n') };
  } finally {
    await loadingTask.destroy();
  }
}
