import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, test } from '@playwright/test';

import { PROJECT_DIRECTORY } from '@/dev/backend/paths';

import { OUTPUT_DIRECTORY } from './support/Recorder';
import { VARIANTS } from './support/variants';

async function listRouteNames(): Promise<string[]> {
  const source = await readFile(path.join(PROJECT_DIRECTORY, 'types/navigation.ts'), 'utf8');
  // `Tabs` only contains the tab routes.
  return source.match(/(?<=^ {2})(?!Tabs:)[A-Z]\w+(?=:)/gm) ?? [];
}

for (const variantName of Object.keys(VARIANTS)) {
  test(`every route has a ${variantName} screenshot`, async () => {
    const expected = await listRouteNames();

    const fileNames = await readdir(path.join(OUTPUT_DIRECTORY, variantName));

    const actual = new Set(fileNames.map((fileName) => fileName.split('-')[0]));
    expect(actual).toEqual(new Set(expected));
  });
}
