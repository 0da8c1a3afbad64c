import { appendPhrase, getNotePreview } from './note-content';

it.each([
  ['Frames', 'Hip first\n\nthen move', { heading: 'Frames', excerpt: 'Hip first then move' }],
  [' ', '\nHip first\nthen move', { heading: 'Hip first', excerpt: 'then move' }],
  ['', '', { heading: 'Untitled note', excerpt: '' }],
])('previews the title %j and the body %j', (title, body, expected) => {
  expect(getNotePreview(title, body)).toEqual(expected);
});

it.each([
  ['', 'Head low'],
  ['Underhook.', 'Underhook. Head low'],
  ['Underhook.\n', 'Underhook.\nHead low'],
])('appends a phrase to %j', (body, expected) => {
  expect(appendPhrase(body, 'Head low')).toBe(expected);
});
