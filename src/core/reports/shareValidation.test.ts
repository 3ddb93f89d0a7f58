import { createFileName } from './fileNames';
import { emailFormSchema, resultsSiteUrlSchema } from './shareValidation';

it('splits recipients at commas, semicolons and spaces, and drops repeats', () => {
  const { recipients } = emailFormSchema.parse({
    recipients: 'a@club.example; B@club.example,  a@club.example',
    subject: 'Results',
  });

  expect(recipients).toEqual(['a@club.example', 'b@club.example']);
});

it.each([
  ['results.club.example/', 'https://results.club.example'],
  [' http://localhost:8080 ', 'http://localhost:8080'],
])('reads the site address %j', (text, expected) => {
  expect(resultsSiteUrlSchema.parse(text)).toBe(expected);
});

it.each(['ftp://club.example', 'two words', 'https://'])('rejects the site address %j', (text) => {
  expect(resultsSiteUrlSchema.safeParse(text).success).toBe(false);
});

it('builds a file name without path characters', () => {
  expect(createFileName('../Spring/Cup: 2026', '.csv')).toBe('Spring-Cup-2026.csv');
});
