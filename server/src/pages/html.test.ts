import {html} from './html';

it('escapes text and attribute values', () => {
  const value = `"'><b>&`;

  // prettier-ignore
  const {markup} = html`<p title="${value}">${value}</p>`;

  const escaped = '&quot;&#39;&gt;&lt;b&gt;&amp;';
  expect(markup).toBe(`<p title="${escaped}">${escaped}</p>`);
});

it('inserts nested templates as markup', () => {
  const items = ['a', '<'].map(text => html`<i>${text}</i>`);

  expect(html`<p>${items}${false}</p>`.markup).toBe('<p><i>a</i><i>&lt;</i></p>');
});
