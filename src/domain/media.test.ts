import { assertMediaSize, createMediaKey } from './media';
import { mediaKeySchema } from './records/video-link';

test('a clip of 200,000,000 bytes is accepted', () => {
  expect(() => assertMediaSize('clip', 200_000_000)).not.toThrow();
});

test('a clip of one byte more is refused with its size', () => {
  expect(() => assertMediaSize('clip', 200_000_001)).toThrow(
    'This clip is 201 MB, and the limit is 200 MB. Trim it and add it again.',
  );
});

test('an empty file is refused', () => {
  expect(() => assertMediaSize('photo', 0)).toThrow('This photo is empty.');
});

test.each([
  [['file:///cache/A1.MOV', 'holiday.mp4'], 'id.mov'],
  [['blob:http://127.0.0.1:8081/5f2c', 'roll 3.webm'], 'id.webm'],
  [['content://media/42', ''], 'id.mp4'],
])('the key for the names %j is %s', (fileNames, expectedKey) => {
  expect(mediaKeySchema.parse(createMediaKey('id', 'clip', fileNames))).toBe(expectedKey);
});
