const { expect } = require('@playwright/test');
const { fillFields, getField, pressButton, pressTab } = require('./actions');

const EXTREME_PROFILE = {
  Name: 'Worldwide Memorabilia Consignment Market',
  Percent: '49.999',
  'Fixed amount': '100',
};

async function openFeeProfiles(page) {
  await pressTab(page, 'Settings');
  await pressButton(page, /^Fee profiles/);
}

/** Opens the profile sheet with the button `name`, saves `textsByLabel` and waits for it to close. */
async function saveFeeProfile(page, name, textsByLabel) {
  await pressButton(page, name);
  await fillFields(page, textsByLabel);
  await pressButton(page, 'Save');
  await expect(getField(page, 'Percent')).toBeHidden();
}

module.exports = { EXTREME_PROFILE, openFeeProfiles, saveFeeProfile };
