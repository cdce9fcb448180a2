import {htmlEscape} from 'escape-goat';

/** Markup that is safe to send as it is. */
export class Html {
  constructor(readonly markup: string) {}
}

type HtmlValue = Html | string | number | false | undefined | readonly HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value instanceof Html) {
    return value.markup;
  }
  if (typeof value === 'object') {
    return value.map(renderValue).join('');
  }
  return value === false || value === undefined ? '' : htmlEscape(String(value));
}

/** A template tag that escapes every value except `Html`. `false` and `undefined` give nothing. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(String.raw({raw: strings}, ...values.map(renderValue)));
}
