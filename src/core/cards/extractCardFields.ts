import type { CardFields, PageRecognition } from '../model';

export function extractCardFields({ textBlocks }: PageRecognition): CardFields {
  const text = textBlocks.map((block) => block.text).join('\n');
  const [name = '', company = '', title = ''] = textBlocks
    .filter((block) => !/[\d@]/.test(block.text))
    .sort((a, b) => b.box.h - a.box.h)
    .map((block) => block.text);
  const phone = /\+?\d[\d ().-]{6,20}\d/.exec(text)?.[0] ?? '';
  const email = /\S{1,64}@\S{1,99}/.exec(text)?.[0] ?? '';
  return { name, title, company, phone, email };
}
