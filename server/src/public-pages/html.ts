import escapeHtml from 'escape-html';

export const HTML_CONTENT_TYPE = 'text/html; charset=utf-8';

/** Markup that is safe to send. */
export class Html {
  constructor(readonly markup: string) {}
}

type Interpolation = string | Html | Html[] | undefined;

function renderValue(value: Interpolation): string {
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  return value instanceof Html ? value.markup : escapeHtml(value ?? '');
}

/** A template tag that escapes every interpolated string. Attribute values must be quoted. */
export function html(
  literals: TemplateStringsArray,
  ...values: Interpolation[]
): Html {
  return new Html(String.raw({ raw: literals }, ...values.map(renderValue)));
}
