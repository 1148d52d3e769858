import assert from 'node:assert/strict';
import { globSync } from 'node:fs';
import { test } from 'node:test';

import swift from '@ast-grep/lang-swift';
import { Lang, parse, registerDynamicLanguage } from '@ast-grep/napi';

import { NATIVE_TEXTS, readText, REPOSITORY_ROOT } from './project.mjs';

registerDynamicLanguage({ swift });

const SWIFT_FILES = globSync('targets/**/*.swift', { cwd: REPOSITORY_ROOT });
const SWIFT_SOURCE = SWIFT_FILES.map((filePath) => readText(filePath)).join('\n');

function findNodes(node, kind) {
  return node.findAll({ rule: { kind } });
}

function listSyntaxErrors(source) {
  return findNodes(parse('swift', source).root(), 'ERROR').map((node) => node.text());
}

function listMatches(text, pattern) {
  return [...text.matchAll(pattern)].map(([, match]) => match);
}

/** The members of each `kind` of declaration, as "name: type" in TypeScript's notation. */
function listFields(root, kind, memberKind, formatMember) {
  return Object.fromEntries(
    findNodes(root, kind).map((node) => [
      node.field('name').text(),
      findNodes(node, memberKind).map((member) => formatMember(member.text())),
    ]),
  );
}

function convertSwiftProperty(declaration) {
  return declaration
    .replace(/^let /, '')
    .replace(/\[(\w+)\]$/, '$1[]')
    .replace(/: String/, ': string')
    .replace(/: (Int|Double)/, ': number')
    .replace(/\?$/, ' | null');
}

test('the parser reports a syntax error', () => {
  assert.notDeepEqual(listSyntaxErrors('struct Broken: View { let = }'), []);
});

for (const filePath of SWIFT_FILES) {
  test(`${filePath} has no syntax error`, () => {
    assert.deepEqual(listSyntaxErrors(readText(filePath)), []);
  });
}

test("the Swift decoder has the snapshot's fields and types", () => {
  const swiftRoot = parse('swift', readText('targets/widgets/Snapshot.swift')).root();
  const typeScriptRoot = parse(Lang.TypeScript, readText('src/domain/widget-snapshot.ts')).root();
  const structs = listFields(
    swiftRoot,
    'class_declaration',
    'property_declaration',
    convertSwiftProperty,
  );
  delete structs.SharedFiles;
  const interfaces = listFields(
    typeScriptRoot,
    'interface_declaration',
    'property_signature',
    String,
  );
  assert.ok(interfaces.WidgetSnapshot.includes('progress: ProgressContent'));
  assert.deepEqual(structs, interfaces);
});

test('Swift reads the paths that the app writes', () => {
  const pathPattern = /(?:GroupIdentifier: |appendingPathComponent\()"(.+?)"/g;
  assert.deepEqual(
    listMatches(readText('targets/widgets/Snapshot.swift'), pathPattern),
    listMatches(readText('src/services/native/widgets.ts'), /^const \w+ = '(.+)';$/gm),
  );
});

test('the widgets and intents use every label, and no other', () => {
  const keys = new Set(listMatches(SWIFT_SOURCE, /"((?:widget|shortcut)_\w+)"/g));
  assert.deepEqual(keys, new Set(Object.keys(NATIVE_TEXTS.en.labels)));
});

test('the intents open the same deep links as the Android shortcuts', () => {
  const linkPattern = /"(sipdex:\/\/.+?)"/g;
  const links = listMatches(SWIFT_SOURCE, linkPattern);
  const shortcutsXml = readText('plugins/android-resources/xml/shortcuts.xml');
  assert.equal(links.length, 4);
  assert.deepEqual(links, listMatches(shortcutsXml, linkPattern));
});

for (const [language, texts] of Object.entries(NATIVE_TEXTS)) {
  test(`every Siri phrase has a ${language} translation that names the app`, () => {
    const phrases = listMatches(SWIFT_SOURCE, /phrases: \["(.+)"\]/g).map((phrase) =>
      phrase.replace('\\(.applicationName)', '${applicationName}'),
    );
    assert.deepEqual(Object.keys(texts.siriPhrases), phrases);
    for (const text of Object.values(texts.siriPhrases)) assert.match(text, /\${applicationName}/);
  });

  test(`${language} has every prompt and label`, () => {
    assert.deepEqual(Object.keys(texts.permissions), Object.keys(NATIVE_TEXTS.en.permissions));
    assert.deepEqual(Object.keys(texts.labels), Object.keys(NATIVE_TEXTS.en.labels));
  });
}
