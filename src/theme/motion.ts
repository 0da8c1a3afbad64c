/** Milliseconds. */
export const durations = {
  press: 80,
  fade: 160,
  sheetEnter: 350,
  sheetExit: 220,
  snackbar: 5000,
  snackbarWithScreenReader: 10_000,
} as const;
