/* What React Native styles cannot express. The colours are those of colors.ts. */

html {
  color-scheme: dark;
  background: #121316;
  scrollbar-color: #4a4e57 transparent;
}

[tabindex='-1']:focus {
  outline: none;
}

/* Text fields draw their own focus border. */
:focus-visible:not(input, textarea, [tabindex='-1']) {
  outline: 3px solid #f4f3ef;
  outline-offset: -3px;
}

/* A dark ring inside a light one is visible on the panel and on a light button alike. */
[role='button']:focus-visible,
[role='radio']:focus-visible {
  outline: 2px solid #f4f3ef;
  outline-offset: 4px;
  box-shadow: 0 0 0 4px #121316;
  z-index: 1;
}

@media (hover: hover) {
  :is([role='button'], [role='radio'], [role='checkbox']):not([aria-disabled='true']):hover {
    filter: brightness(1.08);
  }
}

/* A screen with a #print-page prints that element alone. */
#print-page {
  display: none;
}

@media print {
  html:has(#print-page) {
    color-scheme: light;
    background: none;
  }

  body:has(#print-page) * {
    visibility: hidden;
  }

  #print-page {
    display: flex;
    position: fixed;
    inset: 0;
  }

  #print-page,
  #print-page * {
    visibility: visible !important;
  }
}
