import { expect, test } from 'vitest';
import { youtubeIdOf, youtubeLink } from './youtube';

const ID = 'aB3_x-9ZqLm';

test.each([
  youtubeLink(ID),
  ` youtu.be/${ID}?si=abc&t=20 `,
  `https://www.youtube.com/watch?v=${ID}`,
  `http://m.youtube.com/watch?feature=share&v=${ID}#t=5`,
  `https://youtube.com/shorts/${ID}`,
  `https://www.youtube.com/live/${ID}?si=abc`,
  `https://www.youtube-nocookie.com/embed/${ID}`,
])('%s names the video', (link) => {
  expect(youtubeIdOf(link)).toBe(ID);
});

test.each([
  'Mathematics',
  `https://youtu.be/${ID}x`,
  `https://example.org/youtube.com/watch?v=${ID}`,
  'https://www.youtube.com/playlist?list=PL123',
  'https://www.youtube.com/embed/videoseries?list=PL123',
])('%s names none', (link) => {
  expect(youtubeIdOf(link)).toBeNull();
});
