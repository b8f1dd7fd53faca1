.chart {
  position: absolute;
  inset: 0;

  svg {
    display: block;
    width: 100%;
    height: 100%;
    overflow: visible;
    font-size: 12px;
    cursor: pointer;
    touch-action: pan-y pinch-zoom;
    user-select: none;

    &:focus:not(:focus-visible) {
      outline: none;
    }
  }
}

.tooltip {
  position: absolute;
  top: 0;
  min-width: 120px;
  margin-inline: 12px;
  pointer-events: none;
}

/* No resize event fires for the printed layout, so the drawing scales by its viewBox. */
@media print {
  .chart {
    position: static;

    svg {
      height: auto;
      max-height: 20rem;
    }
  }
}
