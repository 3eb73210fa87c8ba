import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { generateEndpoints } from '@rtk-query/codegen-openapi';
import { format, resolveConfig } from 'prettier';
import { createSourceFile, isTypeAliasDeclaration, ScriptTarget } from 'typescript';

const OPENAPI_PATH = 'server/openapi.json';
const ENDPOINTS_PATH = 'api/endpoints.generated.ts';
const HEADER = `// Generated from ${OPENAPI_PATH} by \`npm run generate:api\`. Do not edit.`;

// Mutations are not cached, and these GET responses hold all of a user's records.
const UNCACHED_PATHS = ['/sync/changes', '/me/export'];

async function generateSource(schemaFile: string): Promise<string> {
  const source = await generateEndpoints({
    schemaFile,
    apiFile: '@/api/base-api',
    apiImport: 'baseApi',
    exportName: 'generatedApi',
    hooks: true,
    useUnknown: true,
    encodePathParams: true,
    endpointOverrides: [
      { pattern: (_name, { path }): boolean => UNCACHED_PATHS.includes(path), type: 'mutation' },
    ],
  });
  return String(source);
}

function parseTypeAliases(source: string): Map<string, string> {
  const file = createSourceFile(ENDPOINTS_PATH, source, ScriptTarget.Latest);
  return new Map(
    file.statements.filter(isTypeAliasDeclaration).map((alias) => [alias.name.text, alias.getText(file)]),
  );
}

/** The generator emits only the schemas that a route uses, so the events are described to it as one route. */
async function generateSocketTypes(
  openApiJson: string,
  temporaryDirectory: string,
): Promise<Map<string, string>> {
  const document = JSON.parse(openApiJson) as { components: { schemas: object }; 'x-socket-events': object };
  const properties = document['x-socket-events'];
  const SocketEventPayloads = { type: 'object', properties, required: Object.keys(properties) };
  const content = { 'application/json': { schema: { $ref: '#/components/schemas/SocketEventPayloads' } } };
  const schemaFile = join(temporaryDirectory, 'socket-events.json');
  writeFileSync(
    schemaFile,
    JSON.stringify({
      ...document,
      components: { schemas: { ...document.components.schemas, SocketEventPayloads } },
      paths: { '/': { get: { operationId: 'events', responses: { 200: { description: '', content } } } } },
    }),
  );
  const aliases = parseTypeAliases(await generateSource(schemaFile));
  aliases.delete('EventsApiArg');
  aliases.delete('EventsApiResponse');
  return aliases;
}

async function generateFiles(temporaryDirectory: string): Promise<Record<string, string>> {
  const schemaFile = join(temporaryDirectory, 'openapi.json');
  execFileSync('.venv/bin/python', ['-m', 'dev.export_openapi', schemaFile], {
    cwd: 'server',
    stdio: 'inherit',
  });
  const openApiJson = readFileSync(schemaFile, 'utf8');

  const endpointsSource = await generateSource(schemaFile);
  const socketTypes = await generateSocketTypes(openApiJson, temporaryDirectory);
  for (const name of parseTypeAliases(endpointsSource).keys()) socketTypes.delete(name);

  const source = [HEADER, endpointsSource, ...socketTypes.values()].join('\n');
  const formatOptions = { ...(await resolveConfig(ENDPOINTS_PATH)), filepath: ENDPOINTS_PATH };
  return { [OPENAPI_PATH]: openApiJson, [ENDPOINTS_PATH]: await format(source, formatOptions) };
}

async function generateApi(isCheck: boolean): Promise<void> {
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'awwab-api-'));
  const files = await generateFiles(temporaryDirectory).finally(() =>
    rmSync(temporaryDirectory, { recursive: true }),
  );
  for (const [path, content] of Object.entries(files)) {
    if (!isCheck) {
      writeFileSync(path, content);
    } else if (!existsSync(path) || readFileSync(path, 'utf8') !== content) {
      console.error(`${path} is stale; run \`npm run generate:api\``);
      process.exitCode = 1;
    }
  }
}

void generateApi(parseArgs({ options: { check: { type: 'boolean', default: false } } }).values.check);
