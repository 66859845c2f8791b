// Joins the fragments in server/api/resources into server/api/openapi.yaml.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { parse, stringify } from 'yaml';

const RESOURCE_DIRECTORY = 'server/api/resources';
const OUTPUT_PATH = 'server/api/openapi.yaml';

/**
 * Copies the entries of source into target, and throws on a key that two fragments define.
 * @param {Record<string, unknown>} target
 * @param {Record<string, unknown>} source
 * @param {string} fileName
 */
function addEntries(target, source, fileName) {
  for (const [key, value] of Object.entries(source)) {
    if (key in target) throw new Error(`${fileName} defines ${key}, which another fragment also defines`);
    target[key] = value;
  }
}

const contract = {
  openapi: '3.0.3',
  info: { title: 'Nocturn API', version: '1.0.0' },
  security: [{ bearerAuth: [] }],
  paths: {},
  components: {},
};

for (const fileName of readdirSync(RESOURCE_DIRECTORY).sort()) {
  const fragment = parse(readFileSync(`${RESOURCE_DIRECTORY}/${fileName}`, 'utf8'));
  addEntries(contract.paths, fragment.paths ?? {}, fileName);
  for (const [section, entries] of Object.entries(fragment.components ?? {})) {
    contract.components[section] ??= {};
    addEntries(contract.components[section], entries, fileName);
  }
}

const header = '# Generated from resources/ by `npm run generate`. Do not edit.\n';
// compat quotes strings such as "off", which a YAML 1.1 parser would read as a boolean.
const content = stringify(contract, { lineWidth: 120, aliasDuplicateObjects: false, compat: 'yaml-1.1' });
writeFileSync(OUTPUT_PATH, header + content);
