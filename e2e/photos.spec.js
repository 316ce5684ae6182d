const { expect, test } = require('@playwright/test');
const {
  addCard,
  chooseFile,
  createJpegFile,
  getButton,
  getText,
  pressButton,
  pressTab,
} = require('./actions');

/** Runs in the page. Returns the number of files in the preview's photo database. */
function countPhotoFiles() {
  return new Promise((resolve) => {
    indexedDB.open('flipsleeve-photos').onsuccess = ({ target }) => {
      const request = target.result.transaction('photos').objectStore('photos').count();
      request.onsuccess = () => resolve(request.result);
    };
  });
}

async function addCardWithPhoto(page, size = { width: 1000, height: 1400 }) {
  await page.goto('/');
  await pressTab(page, 'Add');
  await chooseFile(page, 'Take Photo', await createJpegFile(page, size));
  await addCard(page);
}

async function openViewer(page) {
  await addCardWithPhoto(page);
  await pressButton(page, 'View photo');
  await getButton(page, 'Close photo').hover();
  // The zoomable view measures itself on a timer.
  await page.waitForTimeout(1200);
}

/** Moves two fingers apart in small steps, as a touch screen reports them. */
async function pinchOpen(page) {
  const devTools = await page.context().newCDPSession(page);
  const sendTouches = (type, distance) =>
    devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [
        { x: 195, y: 420 - distance },
        { x: 195, y: 420 + distance },
      ],
    });

  await sendTouches('touchStart', 20);
  for (let distance = 30; distance <= 140; distance += 10) {
    await sendTouches('touchMove', distance);
  }
}

const getViewerPhotoWidth = async (page) =>
  (await page.getByLabel('Card photo').boundingBox()).width;

for (const [size, expectedSize] of [
  [
    { width: 4032, height: 3024 },
    { width: 1600, height: 1200 },
  ],
  [
    { width: 500, height: 700 },
    { width: 500, height: 700 },
  ],
]) {
  test(`stores a ${size.width}×${size.height} image at ${expectedSize.width}×${expectedSize.height}`, async ({
    page,
  }) => {
    await addCardWithPhoto(page, size);

    await page.reload();
    await pressTab(page, 'Cards');
    await pressButton(page, /^J\. Rivera/);

    const image = page.getByTestId('card-photo').locator('img');
    await expect(image).toHaveJSProperty('naturalWidth', expectedSize.width);
    await expect(image).toHaveJSProperty('naturalHeight', expectedSize.height);
  });
}

for (const size of [
  { width: 1400, height: 700 },
  { width: 700, height: 1400 },
]) {
  test(`Card Detail shows a ${size.width}×${size.height} photo whole`, async ({ page }) => {
    await addCardWithPhoto(page, size);

    const photo = page.getByTestId('card-photo');
    await expect
      .poll(() => photo.evaluate((element) => element.clientWidth / element.clientHeight))
      .toBeCloseTo(size.width / size.height, 1);
    await expect(photo).toBeInViewport({ ratio: 1 });
  });
}

test('a double tap zooms the full-screen photo', async ({ page }) => {
  await openViewer(page);

  await page.mouse.dblclick(195, 420, { delay: 30 });

  await expect.poll(() => getViewerPhotoWidth(page)).toBeCloseTo(780, 0);
});

test('a pinch zooms the full-screen photo', async ({ page }) => {
  await openViewer(page);

  await pinchOpen(page);

  await expect.poll(() => getViewerPhotoWidth(page)).toBeGreaterThan(500);
});

test('10. Camera denied', async ({ page }) => {
  await page.goto('/?camera=denied');
  await pressTab(page, 'Add');

  await pressButton(page, 'Take Photo');

  await expect(
    getText(page, 'Camera access is off — enable it in Settings or choose from library'),
  ).toBeVisible();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
});

test('12. Delete a card', async ({ page }) => {
  await addCardWithPhoto(page);

  await pressButton(page, 'Delete card');
  await pressButton(page, 'Delete');
  await pressTab(page, 'Dashboard');

  await expect(getButton(page, 'Total Investment, $0.00')).toBeVisible();
  await expect.poll(() => page.evaluate(countPhotoFiles)).toBe(0);
});
