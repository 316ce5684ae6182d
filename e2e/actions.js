const { expect } = require('@playwright/test');

// Longer than the interval in which a button ignores a second tap.
const TAP_DURATION_MS = 320;

const getButton = (page, name) => page.getByRole('button', { name, exact: true }).last();
const getField = (page, label) => page.getByRole('textbox', { name: label, exact: true }).last();
const getText = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).last();

const pressButton = (page, name) => getButton(page, name).click({ delay: TAP_DURATION_MS });
const pressTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

async function fillFields(page, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await getField(page, label).fill(text);
  }
}

const openPicker = (page, label) =>
  page.getByRole('combobox', { name: label, exact: true }).last().click();

async function selectOption(page, label, optionName) {
  await openPicker(page, label);
  await page.getByRole('menuitem', { name: optionName, exact: true }).click();
}

/** Presses the button `name` and answers the file chooser with `file`, a path or a file payload. */
async function chooseFile(page, name, file) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, name);
  await (await fileChooserPromise).setFiles(file);
}

/** Returns a file payload with a JPEG of the given pixel size. */
async function createJpegFile(page, size) {
  const dataUrl = await page.evaluate(({ width, height }) => {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const context = canvas.getContext('2d');
    context.fillStyle = 'lavender';
    context.fillRect(0, 0, width, height);
    context.fillStyle = 'royalblue';
    context.fillRect(width * 0.05, height * 0.05, width * 0.9, height * 0.9);
    return canvas.toDataURL('image/jpeg');
  }, size);
  return {
    name: 'card.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from(dataUrl.split(',')[1], 'base64'),
  };
}

async function fillCardForm(page, textsByLabel) {
  await selectOption(page, 'Sport', 'Baseball');
  await selectOption(page, 'Condition', 'Raw · Near Mint');
  await fillFields(page, {
    Player: 'J. Rivera',
    Year: '2019',
    Brand: 'Topps',
    'Purchase price': '12.50',
    ...textsByLabel,
  });
}

/** Adds a card from any tab and waits for its Card Detail. */
async function addCard(page, textsByLabel) {
  await pressTab(page, 'Add');
  await fillCardForm(page, textsByLabel);
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Edit card')).toBeVisible();
}

module.exports = {
  addCard,
  chooseFile,
  createJpegFile,
  fillCardForm,
  fillFields,
  getButton,
  getField,
  getText,
  openPicker,
  pressButton,
  pressTab,
  selectOption,
};
