import { type JoinCard, renderJoinCards } from './joinCards';

const CARD: JoinCard = {
  title: 'Bench 1',
  subtitle: 'Physics 1B',
  code: 'K7M4QX',
  link: 'viscope://join?code=K7M4QX',
  instructions: ['Scan this code.'],
};

test('each card has a QR code, and a page has four cards', async () => {
  const document = await renderJoinCards('Task', 'en', Array(9).fill(CARD));
  const pages = document.split('<section>').slice(1);
  expect(pages.map((page) => page.match(/<svg/g)?.length)).toEqual([4, 4, 1]);
});

test('names stay text', async () => {
  const name = '</title><script>alert(1)</script>';
  const document = await renderJoinCards(name, 'en', [
    { ...CARD, title: name, subtitle: name, instructions: [name] },
  ]);
  expect(document).not.toContain('<script>');
  expect(document.match(/&lt;script&gt;/g)).toHaveLength(4);
});
