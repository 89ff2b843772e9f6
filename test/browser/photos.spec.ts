import sharp from 'sharp';
import { expect } from './support';
import { syncInPlace } from './support/browsing';
import { button, fillTrenchInspection, shown, startTemplate } from './support/filling';
import { test, TRENCH } from './support/new-site';

// For each EXIF orientation, where the upright picture's top left corner lies in the stored pixels.
const STORED_CORNERS = [
  'northwest',
  'northeast',
  'southeast',
  'southwest',
  'northwest',
  'southwest',
  'southeast',
  'northeast',
];

const sheet = (width: number, height: number, background: string) => ({
  create: { width, height, background, channels: 3 as const },
});

/** White, with a black top left corner once it is turned upright. */
async function markedPhoto(orientation: number, width: number, height: number) {
  const mark = {
    input: sheet(width / 4, height / 4, 'black'),
    gravity: STORED_CORNERS[orientation - 1],
  };
  const buffer = await sharp(sheet(width, height, 'white'))
    .composite([mark])
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
  return { name: `${orientation}-${width}.jpg`, mimeType: 'image/jpeg', buffer };
}

test('photos in every EXIF orientation come out upright, and at most 1600 px', async ({
  onSite,
}) => {
  const worker = await onSite('worker');
  const { page } = worker;
  const large = STORED_CORNERS.map((_, index) => markedPhoto(index + 1, 2400, 1800));
  await startTemplate(page, TRENCH);
  await worker.takePhoto(
    button(page, 'Gallery'),
    await Promise.all([...large, markedPhoto(1, 800, 600)]),
  );

  const kept = [];
  for (let number = 1; number <= 9; number++) {
    const bytes = await button(page, `Photo ${number} of 9`)
      .locator('img')
      .evaluate(async ({ src }: HTMLImageElement) => [
        ...new Uint8Array(await (await fetch(src)).arrayBuffer()),
      ]);
    const image = sharp(Buffer.from(bytes));
    const { width, height, exif } = await image.metadata();
    const [topLeft] = await image.greyscale().raw().toBuffer();
    kept.push({ size: `${width} × ${height}`, upright: topLeft! < 50, exif });
  }
  const sizes = [...Array(4).fill('1600 × 1200'), ...Array(4).fill('1200 × 1600'), '800 × 600'];
  expect(kept).toEqual(sizes.map((size) => ({ size, upright: true })));

  await button(page, 'Photo 1 of 9').click();
  await button(page, 'Next').click();
  const enlarged = page.getByRole('dialog').getByRole('img', { name: 'Photo 2 of 9' });
  await button(page, 'Zoom in').click();
  await expect.poll(async () => (await enlarged.boundingBox())?.width).toBe(2 * 390);
  await worker.expectAccessible();
  await button(page, 'Close').click();

  await button(page, 'Remove photo 9').click();
  await button(page, 'Remove photo').click();
  const notAPhoto = { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') };
  await worker.takePhoto(button(page, 'Gallery'), notAPhoto);
  await expect(shown(page, /photo could not be read/)).toBeVisible();
  await expect(button(page, /^Photo \d of 8$/)).toHaveCount(8);
});

test('leaving a form waits for the photos that are still being resized', async ({ onSite }) => {
  const worker = await onSite('worker');
  const { page } = worker;
  await startTemplate(page, TRENCH);
  await worker.takePhoto(button(page, 'Gallery'), Array(12).fill(await markedPhoto(1, 4000, 3000)));
  await expect(button(page, /^Photo 1 of/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(page).not.toHaveURL(/\/fill\//);

  await worker.restart();
  await button(page, /^Resume draft/).click();
  await expect(button(page, 'Photo 12 of 12')).toBeVisible();
});

test('a missing photo says why, and appears after a sync', async ({ onSite, site }) => {
  const worker = await onSite('worker');
  await worker.page.route('**/media', (upload) => upload.abort());
  await fillTrenchInspection(worker.page);
  await worker.takePhoto(button(worker.page, 'Take photo'));
  // Submit waits for a photo that is still being resized.
  await button(worker.page, 'Submit').click();
  await expect.poll(site.records).toHaveLength(1);

  const supervisor = await onSite('supervisor');
  const photo = button(supervisor.page, 'Photo 1 of 1');
  await supervisor.setAirplaneMode(true);
  await button(supervisor.page, /^Awaiting your review/).click();
  await expect(photo).toContainText('Needs a connection');
  await supervisor.setAirplaneMode(false);
  await expect(photo).toContainText('Not uploaded yet');

  await worker.page.unrouteAll();
  await syncInPlace(worker);
  await expect.poll(site.uploadedFiles).toContain('photo');
  await syncInPlace(supervisor);
  await expect(photo.locator('img')).toBeVisible();
});
