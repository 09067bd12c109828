import { buildLongCsv, readSample } from '../../test/importing';
import { chooseFile, confirmImport, openImport } from '../support/importing';
import { defineScene } from '../support/scenes';

const CLEAN_CSV = `Date,Miles,Work done,Cost,Shop,Notes
2025-03-14,24010,Oil and filter,$64.50,My garage,"10W-40, 2.6 L"
2025-06-02,26800,"Valve check, new plugs",$480.00,Northside Moto,Two shims changed
2025-08-21,29150,New rear tire,$221.00,Northside Moto,
2025-09-27,30020,"Oil change, heated grips",$139.90,My garage,`;

const FAULTY_CSV = `${CLEAN_CSV}
2025-10-04,abc,Chain lube,,,
31/02/2025,30300,Brake fluid,$20,,
2025-11-01,305000,Wash,,,
Total,,,$925.40,,`;

function definePreviewScene(name, csv, interact = async (_page) => {}) {
  defineScene(name, async (page) => {
    await openImport(page);
    await chooseFile(page, csv);
    await page.getByText('Check the import').waitFor();
    await interact(page);
  });
}

async function openTab(page, name) {
  await page.getByRole('tab', { name }).click();
  await page.getByRole('tab', { name }).evaluate((tab) => tab.scrollIntoView());
}

defineScene('import-start', async (page) => {
  await openImport(page);
});

defineScene('import-refused-file', async (page) => {
  await openImport(page, {
    nickname: 'The long-distance tourer that crossed the Andes in two weeks',
  });
  await chooseFile(page, Buffer.from('Date,Work\n2025-03-14,Ölwechsel', 'latin1'));
  await page.getByText("This file isn't UTF-8 text").waitFor();
});

definePreviewScene('import-preview', CLEAN_CSV);
definePreviewScene('import-preview-long', buildLongCsv(1000), (page) => openTab(page, /^Add/));
definePreviewScene('import-warnings', FAULTY_CSV);
definePreviewScene('import-issues', FAULTY_CSV, (page) => openTab(page, /^Check/));
definePreviewScene('import-skipped', readSample('fuelio.csv'), (page) => openTab(page, /^Skip/));
definePreviewScene('import-question-date', readSample('spreadsheet-ambiguous.csv'));
definePreviewScene('import-question-vehicle', readSample('acar.csv'));
definePreviewScene('import-question-number', 'Date,Work,Cost\n2025-03-14,Tires,1.180');
definePreviewScene('import-question-columns', 'Päivä,Mittari,Työ\n2025-03-14,900,Pesu');

definePreviewScene('import-columns', CLEAN_CSV, async (page) => {
  await page.getByRole('button', { name: 'Columns' }).click();
});

definePreviewScene('import-source-row', CLEAN_CSV, async (page) => {
  await page.getByRole('button', { name: /^Engine oil, Oil filter/ }).click();
});

definePreviewScene('import-jobs', CLEAN_CSV, async (page) => {
  await page.getByRole('button', { name: 'Next: confirm jobs' }).click();
});

definePreviewScene('import-job-choice', CLEAN_CSV, async (page) => {
  await page.getByRole('button', { name: 'Next: confirm jobs' }).click();
  await page.getByRole('button', { name: /^Valve check/ }).click();
});

definePreviewScene('import-progress', buildLongCsv(1000), async (page) => {
  await page.getByRole('button', { name: 'Next: confirm jobs' }).click();
  // The third write never completes, which holds the screen in this state.
  await page.evaluate(() => {
    const openTransaction = IDBDatabase.prototype.transaction;
    let writeCount = 0;
    IDBDatabase.prototype.transaction = function (...parameters) {
      const transaction = openTransaction.apply(this, parameters);
      if (parameters[1] === 'readwrite' && (writeCount += 1) > 2) {
        Object.defineProperty(transaction, 'oncomplete', { set() {} });
      }
      return transaction;
    };
  });
  await page.getByRole('button', { name: /^Import 1,000/ }).click();
  await page.getByText(/^(250|500) of 1,000/).waitFor();
});

definePreviewScene('import-result', FAULTY_CSV, async (page) => {
  await confirmImport(page);
  await page.getByText('5 records added').waitFor();
});

definePreviewScene('import-past', CLEAN_CSV, async (page) => {
  await confirmImport(page);
  await page.getByText('4 records added').waitFor();
  await page.reload();
  await page.getByText('Past imports').waitFor();
});

definePreviewScene('import-nothing-new', CLEAN_CSV, async (page) => {
  await confirmImport(page);
  await page.getByText('4 records added').waitFor();
  await page.reload();
  await chooseFile(page, CLEAN_CSV);
  await page.getByText('Nothing to add').waitFor();
});
