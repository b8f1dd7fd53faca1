@page {
  margin: 14mm;
}

@media screen {
  [data-print='only'] {
    display: none;
  }
}

@media print {
  html {
    font-size: 13px;
    print-color-adjust: exact;
  }

  body {
    background: none;
  }

  [data-print='hidden'],
  [data-portal] {
    display: none !important;
  }

  tr,
  li,
  section:not(:has(tr:nth-child(12), li:nth-child(6))) {
    break-inside: avoid;
  }
}
