import { filesApi, type FileTarget } from '@office/core/files';
import type { PictureUpload } from '@office/core/pictures';

import type { Actor } from '../actor';

export type Files = Record<string, Uint8Array>;

async function drawn(shapes: string, width = 1200, height = 900): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`;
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

export async function portrait(wall: string, skin: string, hair: string): Promise<PictureUpload> {
  const shapes = `<rect width="256" height="256" fill="${wall}"/>
    <circle cx="128" cy="290" r="110" fill="#3C4A5A"/><circle cx="128" cy="100" r="58" fill="${hair}"/>
    <ellipse cx="128" cy="120" rx="46" ry="52" fill="${skin}"/>`;
  return { data: (await drawn(shapes, 256, 256)).toString('base64') };
}

/** Six meeting rooms along one wall, and rows of desks. */
export async function floorPlan(): Promise<PictureUpload> {
  const bays = Array.from({ length: 6 }, (_, bay) => {
    const x = 60 + bay * 183;
    return `<rect x="${x}" y="60" width="165" height="160" rx="8" fill="#EB5F1C"/>
      <rect x="${x + 45}" y="300" width="75" height="240" rx="8" fill="#B8BEC6"/>`;
  });
  const shapes = `<rect width="1200" height="600" fill="#F6F4EF"/>${bays.join('')}`;
  return { data: (await drawn(shapes, 1200, 600)).toString('base64') };
}

export function spreadsheet(name: string, ...rows: string[]): Files {
  return { [`${name}.csv`]: Buffer.from(rows.join('\n')) };
}

export async function checkoutFiles(): Promise<Files> {
  return {
    'Option A.jpg': await sketch(5),
    'Option B.jpg': await sketch(3),
    ...spreadsheet('Where people gave up', 'Step,People', 'Basket,0', 'Address,4', 'Payment,1'),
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
