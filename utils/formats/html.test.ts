import { html } from './html';

test('escapes text in content and attributes', () => {
  const text = `<b a="1">'&`;
  const escaped = '&lt;b a=&quot;1&quot;&gt;&#39;&amp;';
  expect(html`<i title="${text}">${text}</i>`.source).toBe(`<i title="${escaped}">${escaped}</i>`);
});

test('nests markup and lists without escaping them twice', () => {
  expect(html`<p>${[html`<i>${'<'}</i>`, null, 0]}</p>`.source).toBe('<p><i>&lt;</i>0</p>');
});
