.chart :focus:not(:focus-visible) {
  outline: none;
}

/* No resize event fires for the printed layout, so the drawing scales by its viewBox. */
@media print {
  .chart {
    position: static !important;
  }

  .chart :global(.recharts-surface) {
    width: 100% !important;
    height: auto !important;
    max-height: 20rem;
  }
}
