import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import ts from 'typescript';

/** Stands where a template or a key has a value. */
export const GAP = '§';

function nodesUnder(node, found = []) {
  found.push(node);
  node.forEachChild((child) => void nodesUnder(child, found));
  return found;
}

/** The product's source files in these folders, each with all its syntax nodes. */
export function filesIn(...folders) {
  return folders
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((name) => join(folder, name)))
    .filter((path) => /\.tsx?$/.test(path) && !/\.test\.|\/testing\//.test(path))
    .map((path) => {
      const source = readFileSync(path, 'utf8');
      const file = ts.createSourceFile(path, source, ts.ScriptTarget.Latest, true);
      return { path, nodes: nodesUnder(file) };
    });
}

/** The text of a string or a template. Nothing for any other node. */
export function textOf(node) {
  if (ts.isStringLiteralLike(node) || ts.isJsxText(node)) return node.text;
  if (!ts.isTemplateExpression(node)) return undefined;
  return [node.head, ...node.templateSpans.map(({ literal }) => literal)]
    .map(({ text }) => text)
    .join(GAP);
}

const PASSES_ON = [
  ts.isConditionalExpression,
  ts.isParenthesizedExpression,
  ts.isJsxExpression,
  ts.isArrayLiteralExpression,
  (node) => ts.isBinaryExpression(node) && /^(\?\?|\|\||&&|\+)$/.test(node.operatorToken.getText()),
];

/** The name of the function, property or attribute that a value is given to. */
export function receiverOf({ parent }) {
  if (PASSES_ON.some((passesOn) => passesOn(parent))) return receiverOf(parent);
  if (ts.isJsxElement(parent) || ts.isJsxFragment(parent)) return 'children';
  if (ts.isCallExpression(parent) || ts.isNewExpression(parent)) {
    return (parent.expression.name ?? parent.expression).getText();
  }
  return ts.isPropertyAssignment(parent) || ts.isJsxAttribute(parent) ? parent.name.getText() : '';
}

const PLACEHOLDER = /\{\{(\w+)(, number)?\}\}/g;

export const withGaps = (text) => text.replace(PLACEHOLDER, GAP);
export const placeholdersIn = (text) => [...text.matchAll(PLACEHOLDER)].map(([, name]) => name);

/** What is wrong with a translation, given the placeholders that it may use and those that it must. */
export function flawsOf(translation, allowed, needed) {
  const used = placeholdersIn(translation);
  return [
    ...(translation.trim() ? [] : ['is blank']),
    ...(/[{}]/.test(withGaps(translation)) ? ['has a broken placeholder'] : []),
    ...used.filter((name) => !allowed.includes(name)).map((name) => `is given no {{${name}}}`),
    ...needed.filter((name) => !used.includes(name)).map((name) => `lacks {{${name}}}`),
  ];
}
