import { htmlEscape } from 'escape-goat';

export class Markup {
  constructor(readonly source: string) {}
}

type Part = Markup | string | number | undefined | Part[];

function sourceOf(part: Part = ''): string {
  if (Array.isArray(part)) return part.map((it) => sourceOf(it)).join('');
  return part instanceof Markup ? part.source : htmlEscape(String(part));
}

/** Escapes every value but other markup, so text cannot get in as anything else. */
export function html(literals: TemplateStringsArray, ...parts: Part[]): Markup {
  return new Markup(String.raw({ raw: literals }, ...parts.map((it) => sourceOf(it))));
}
