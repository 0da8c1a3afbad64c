import { CORE_TECHNIQUES } from './core-techniques';
import { GLOSSARY } from './glossary';

const positions = GLOSSARY.filter(({ isPosition }) => isPosition);

describe('GLOSSARY', () => {
  it('has unique keys', () => {
    expect(new Set(GLOSSARY.map(({ key }) => key)).size).toBe(GLOSSARY.length);
  });

  it('has a picture for every position', () => {
    expect(positions.filter(({ hasPicture }) => !hasPicture)).toEqual([]);
  });

  it('defines every position in which a core technique starts or ends', () => {
    const usedKeys = CORE_TECHNIQUES.flatMap(({ start, end }) =>
      end ? [start.key, end.key] : [start.key],
    );
    expect(positions.map(({ key }) => key)).toEqual(expect.arrayContaining(usedKeys));
  });
});
