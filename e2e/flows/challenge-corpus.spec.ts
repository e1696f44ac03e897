import { readFileSync } from 'node:fs';
import path from 'node:path';

import { API_URL } from '../support/environment';
import {
  controlStandIn,
  expect,
  getButton,
  openTab,
  readSession,
  submitAthleteNumber,
  test,
} from '../support/fixtures';

interface ExpectedValues {
  alphabetLetters?: string;
  bingoSecondCount?: number;
}

/** Real saved pages with their values in expected.json. Without the directory there are no tests here. */
const corpusDirectory = process.env.PROVIDER_CORPUS_DIR;
const readCorpusFile = (fileName: string) => readFileSync(path.join(corpusDirectory!, fileName));
const expectedByFileName: Record<string, ExpectedValues> = corpusDirectory
  ? JSON.parse(readCorpusFile('expected.json').toString())
  : {};

for (const [fileName, { alphabetLetters, bingoSecondCount }] of Object.entries(expectedByFileName)) {
  if (alphabetLetters === undefined) continue;
  const athleteId = /A\d+/.exec(fileName)![0];

  test(`the grids show the letters and seconds of ${fileName}`, async ({ page, request }) => {
    await controlStandIn(request, 'PUT', `/athletes/${athleteId}/provider-status`, { status: 'refused' });
    await page.goto('/');
    await submitAthleteNumber(page, athleteId);
    await getButton(page, 'Continue with barcode only').click();
    await expect(page.getByRole('tab', { name: 'Achievements' })).toBeVisible();

    const response = await request.post(`${API_URL}/athletes/${athleteId}/imports`, {
      headers: { Authorization: `Bearer ${(await readSession(page)).token}` },
      multipart: { file: { name: 'results.html', mimeType: 'text/html', buffer: readCorpusFile(fileName) } },
    });
    await expect(response).toBeOK();

    await page.goto('/achievements');
    await expect(page.getByLabel(/^Letter A, /)).toBeVisible();
    const filledCells = await page.getByLabel(/^Letter ., .* \d{4}$/).allTextContents();
    expect(filledCells.map((text) => text[0]).join('')).toBe(alphabetLetters);

    await openTab(page, 'Bingo');
    await expect(page.getByText(`${bingoSecondCount}/60 seconds`, { exact: true })).toBeVisible();
  });
}
