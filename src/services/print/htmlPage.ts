import Mustache from 'mustache';

import type { PrintDocument } from './types';

export const PAGE_MARGIN_POINTS = 42;

/** The margins, and page numbers in the engines that support margin boxes. */
export const PAGE_RULE = `@page {
  margin: ${PAGE_MARGIN_POINTS}pt;
  @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; }
}`;

const PAGE_TEMPLATE = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{title}}</title>
<style>body { margin: 0; } {{{pageRule}}}</style>
</head>
<body>{{{body}}}</body>
</html>`;

export function buildHtmlPage(document: PrintDocument, pageRule: string): string {
  return Mustache.render(PAGE_TEMPLATE, { ...document, pageRule });
}
