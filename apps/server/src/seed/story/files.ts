import { filesApi, type FileTarget } from '@office/core/files';

import type { Actor } from '../actor';

type Files = Record<string, Uint8Array>;

async function drawn(shapes: string): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">${shapes}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

/** A page with some fields and a button. */
function sketch(fieldCount: number): Promise<Buffer> {
  const bar = (row: number, fill: string): string =>
    `<rect x="300" y="${130 + row * 110}" width="600" height="70" rx="12" fill="${fill}"/>`;
  const fields = Array.from({ length: fieldCount }, (_, row) => bar(row, '#D5D9DE'));
  return drawn(
    `<rect width="1200" height="900" fill="#F6F4EF"/>${fields.join('')}${bar(fieldCount, '#EB5F1C')}`,
  );
}

function plate(cloth: string, food: string): Promise<Buffer> {
  const herbs = [0, 72, 144, 216, 288].map(
    (turn) => `<ellipse cx="600" cy="350" rx="22" ry="44" transform="rotate(${turn} 600 450)"/>`,
  );
  return drawn(`<rect width="1200" height="900" fill="${cloth}"/>
    <circle cx="600" cy="450" r="350" fill="#F6F4EF"/>
    <circle cx="600" cy="450" r="240" fill="${food}"/><g fill="#4C8A4F">${herbs.join('')}</g>`);
}

export async function checkoutFiles(): Promise<Files> {
  return {
    'Option A.jpg': await sketch(5),
    'Option B.jpg': await sketch(3),
    'Where people gave up.csv': Buffer.from('Step,People\nBasket,0\nAddress,4\nPayment,1\n'),
  };
}

export async function dinnerPhotos(): Promise<Files> {
  return {
    'Starter.jpg': await plate('#3F6C8F', '#D9532F'),
    'Main course.jpg': await plate('#8A5A3C', '#EBC55F'),
    'Dessert.jpg': await plate('#6D8F71', '#6B3E2E'),
  };
}

export async function attach(as: Actor, target: FileTarget, files: Files): Promise<void> {
  for (const [name, file] of Object.entries(files)) {
    await as(filesApi.add, { query: { ...target, name } }, file);
  }
}
