import { readFile } from 'node:fs/promises';
import { LANGUAGES } from '@tallywalk/core';
import { loadConsoleCatalogue } from '@tallywalk/core/messages/console';
import { PHONE_CATALOGUES } from '@tallywalk/core/messages/phone';
import { SERVER_CATALOGUES } from '@tallywalk/core/messages/server';
import { glob } from 'tinyglobby';
import { findTranslationProblems, findUnusedKeys } from './messageChecks';
import { ROOT_DIRECTORY } from './paths';

async function loadSections(language: (typeof LANGUAGES)[number]): Promise<object> {
  return {
    ...(await loadConsoleCatalogue(language)).sections,
    ...PHONE_CATALOGUES[language].sections,
    ...SERVER_CATALOGUES[language].sections,
  };
}

const sourcePaths = await glob('{apps,packages}/*/{src/**/,}*.{ts,tsx}', {
  cwd: ROOT_DIRECTORY,
  absolute: true,
  ignore: ['**/*.test.*'],
});
const sources = await Promise.all(sourcePaths.map((path) => readFile(path, 'utf8')));
const englishSections = await loadSections('en');
const problems = findUnusedKeys(englishSections, sources.join('\n')).map(
  (key) => `${key} is not used`,
);
for (const language of LANGUAGES) {
  problems.push(
    ...findTranslationProblems(englishSections, await loadSections(language), language),
  );
}

for (const problem of problems) console.error(problem);
process.exitCode = problems.length > 0 ? 1 : 0;
