import { createScanFilter } from './scan-filter';

it('accepts a code held in view once', () => {
  const isNewScan = createScanFilter();
  expect([0, 1500, 3000, 4500].filter((now) => isNewScan('a', now))).toEqual([0]);
});

it('accepts a code again after it has left the view', () => {
  const isNewScan = createScanFilter();
  expect([0, 2001].filter((now) => isNewScan('a', now))).toEqual([0, 2001]);
});

it('accepts each of two codes in view once', () => {
  const isNewScan = createScanFilter();
  expect(['a', 'b', 'a', 'b'].filter((code, now) => isNewScan(code, now))).toEqual(['a', 'b']);
});
