import { readdirSync, readFileSync } from 'node:fs';

import { getDescription } from '@/use-cases/descriptions/get-description';

import { resolveDataPath } from './data-directory';
import { createDescriptionFixture, type DescriptionFixture } from '../support/description-fixture';

// A recorded response is named after its kind, such as "he_standard_london.json".
const fileNames = readdirSync(resolveDataPath('wikipedia'));
const articleFileNames = fileNames.filter((fileName) => fileName.includes('_standard_'));
const otherFileNames = fileNames.filter((fileName) => !articleFileNames.includes(fileName));

let fixture: DescriptionFixture;

beforeEach(async () => {
  fixture = await createDescriptionFixture();
});

afterEach(() => fixture.closeFixture());

function replayResponse(fileName: string) {
  fixture.server.setReply('en:Recorded', {
    status: fileName.includes('404') ? 404 : 200,
    body: readFileSync(resolveDataPath('wikipedia', fileName)),
  });
  return getDescription(fixture.sources, {
    articles: [{ language: 'en', title: 'Recorded' }],
    isOnline: true,
  });
}

test.each(articleFileNames)('%s gives its extract and mobile link', async (fileName) => {
  const summary = JSON.parse(readFileSync(resolveDataPath('wikipedia', fileName), 'utf8'));

  expect(await replayResponse(fileName)).toMatchObject({
    description: { extract: summary.extract.trim(), url: summary.content_urls.mobile.page },
  });
});

test.each(otherFileNames)('%s gives no description', async (fileName) => {
  expect(await replayResponse(fileName)).toEqual({ status: 'missing' });
});
