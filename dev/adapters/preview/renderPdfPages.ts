// With the worker's code in this bundle, pdf.js runs on the main thread and needs no network.
import 'pdfjs-dist/legacy/build/pdf.worker.min.mjs';

import {getDocument, VerbosityLevel} from 'pdfjs-dist/legacy/build/pdf.mjs';

const RENDER_SCALE = 2;

export interface PageImage {
  uri: string;
  aspectRatio: number;
}

export async function renderPdfPages(uri: string): Promise<PageImage[]> {
  const data = await (await fetch(uri)).arrayBuffer();
  const pdf = await getDocument({data, verbosity: VerbosityLevel.ERRORS})
    .promise;
  const pageImages: PageImage[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({scale: RENDER_SCALE});
    const canvas = document.createElement('canvas');
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    await page.render({canvas, viewport}).promise;
    pageImages.push({
      uri: canvas.toDataURL(),
      aspectRatio: viewport.width / viewport.height,
    });
  }
  await pdf.destroy();
  return pageImages;
}
