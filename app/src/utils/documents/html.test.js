import { html, trustMarkup } from './html';

describe('html', () => {
  test('escapes interpolated text', () => {
    expect(String(html`<p>${`<b a="1">Rao's & Co`}</p>`)).toBe(
      '<p>&lt;b a=&quot;1&quot;&gt;Rao&#39;s &amp; Co</p>',
    );
  });

  test('escapes the text of a nested template once', () => {
    expect(String(html`<p>${html`<b>${'&'}</b>`}</p>`)).toBe('<p><b>&amp;</b></p>');
  });

  test('escapes each item of an array separately', () => {
    expect(String(html`${[html`<br />`, '<br />']}`)).toBe('<br />&lt;br /&gt;');
  });

  test('inserts trusted markup unchanged', () => {
    expect(String(html`${trustMarkup('<svg />')}`)).toBe('<svg />');
  });

  test.each([null, undefined, false])('renders nothing for %s', (value) => {
    expect(String(html`<p>${value}</p>`)).toBe('<p></p>');
  });

  test('renders zero', () => {
    expect(String(html`<p>${0}</p>`)).toBe('<p>0</p>');
  });
});
