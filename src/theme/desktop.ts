export const desktopSizes = {
  /** Narrower browser windows get the phone's layout. */
  minWindowWidth: 860,
  /** Narrower windows leave the menu out of Home. */
  menuMinWindowWidth: 1180,
  panelWidth: 420,
  menuWidth: 390,
  paneContentMaxWidth: 760,
  modalWidth: 520,
  modalMaxHeight: 680,
  pageMaxWidth: 1040,
  landingTextWidth: 480,
  landingPanelWidth: 380,
  landingDisplayHeight: 250,
} as const;
