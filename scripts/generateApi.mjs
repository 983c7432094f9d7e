// Generates the app's API types, hooks and form constraints from the server's OpenAPI file.
import { readFile, writeFile } from 'node:fs/promises';
import { generateEndpoints } from '@rtk-query/codegen-openapi';
import { format, resolveConfig } from 'prettier';
import { parse } from 'yaml';

const schemaPath = 'server/openapi.yaml';
const constraintsPath = 'src/api/generatedConstraints.ts';
const limitKeywords = [
  'minLength',
  'maxLength',
  'pattern',
  'minimum',
  'maximum',
  'maxItems',
];

function collectLimits(schemas) {
  return Object.fromEntries(
    schemas.flatMap(([name, schema]) => {
      const limits = Object.entries(schema).filter(([keyword]) =>
        limitKeywords.includes(keyword),
      );
      return limits.length > 0 ? [[name, Object.fromEntries(limits)]] : [];
    }),
  );
}

function collectEnumValues(schemas) {
  return Object.fromEntries(
    schemas
      .filter(([, schema]) => schema.enum)
      .map(([name, schema]) => [name, schema.enum]),
  );
}

async function generateConstraints() {
  const document = parse(await readFile(schemaPath, 'utf8'));
  const schemas = Object.entries(document.components.schemas);
  const source = `
    // Generated from ${schemaPath} by \`npm run generate\`. Do not edit.

    export const limits = ${JSON.stringify(collectLimits(schemas))} as const;

    export const enumValues = ${JSON.stringify(collectEnumValues(schemas))} as const;
  `;
  const options = await resolveConfig(constraintsPath);
  await writeFile(
    constraintsPath,
    await format(source, { ...options, filepath: constraintsPath }),
  );
}

await generateEndpoints({
  schemaFile: schemaPath,
  apiFile: './src/api/baseApi.ts',
  apiImport: 'baseApi',
  outputFile: './src/api/generated.ts',
  exportName: 'generatedApi',
  prettierConfigFile: '.prettierrc.js',
  endpointOverrides: [{ pattern: 'quoteOrder', type: 'query' }],
  hooks: { queries: true, lazyQueries: false, mutations: true },
  filterEndpoints: (_name, { operation }) =>
    !operation.tags.includes('infrastructure'),
});
await generateConstraints();
