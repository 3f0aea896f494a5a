import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createFormatter } from './createFormatter';
import { en } from './en';
import { id } from './id';
import { vi } from './vi';

type Resource = { [key: string]: string | Resource };

const SOURCE_DIRECTORIES = ['app', 'components', 'context', 'domain', 'locales', 'services'];
/** Matches a template literal such as `box.sex.${value}`. */
const TEMPLATE_KEY_PATTERN = /`(\w+\.[\w.]*\$\{[^`]*)`/g;

function flattenResource(resource: Resource, prefix = ''): [key: string, text: string][] {
  return Object.entries(resource).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenResource(value, `${prefix}${name}.`),
  );
}

/** Maps each key to its placeholders. A `_one` form may omit `count`, which is always 1. */
function listPlaceholders(resource: Resource) {
  const entries = flattenResource(resource).map(([key, text]) => {
    const placeholders = new Set(text.match(/\{\{.*?\}\}/g));
    if (key.endsWith('_one')) placeholders.delete('{{count}}');
    return [key, [...placeholders].sort()];
  });
  return Object.fromEntries(entries);
}

function readProductionSource(): string {
  return SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' }).map((path) =>
      join(directory, path),
    ),
  )
    .filter((path) => /(?<!\.test)\.tsx?$/.test(path))
    .map((path) => readFileSync(path, 'utf8'))
    .join('\n');
}

function listTemplateKeyPatterns(source: string): RegExp[] {
  return [...source.matchAll(TEMPLATE_KEY_PATTERN)].map(([, template = '']) => {
    const literalParts = template.split(/\$\{.*?\}/).map((part) => part.replace(/\W/g, '\\$&'));
    return new RegExp(`^${literalParts.join('\\w+')}$`);
  });
}

it.each([
  ['vi', vi],
  ['id', id],
])('%s has the same keys and placeholders as en', (_language, resource) => {
  expect(listPlaceholders(resource)).toEqual(listPlaceholders(en));
});

it('references every key in production code', () => {
  const source = readProductionSource();
  const templatePatterns = listTemplateKeyPatterns(source);

  const unusedKeys = flattenResource(en)
    .map(([key]) => key.replace(/_(one|other)$/, ''))
    .filter((key) => !source.includes(`'${key}'`))
    .filter((key) => !templatePatterns.some((pattern) => pattern.test(key)));

  expect(unusedKeys).toEqual([]);
});

it.each([
  ['vi', '22/12/2025 09:10'],
  ['id', '22 Des 2025 09.10'],
] as const)('formats an instant in %s as %s', (language, expected) => {
  const formatter = createFormatter(language, 'UTC', () => new Date('2026-03-01T00:00:00Z'));

  expect(formatter.formatDateTime('2025-12-22T09:10:00Z')).toBe(expected);
});
