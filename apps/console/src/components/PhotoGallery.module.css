.thumbnail,
.viewer {
  overflow: hidden;
  border-radius: var(--mantine-radius-sm);
  background: var(--colour-primary-tint);

  img {
    width: 100%;
    height: 100%;
    object-fit: contain;
  }
}

.thumbnail {
  display: flex;
  align-items: center;
  justify-content: center;
  width: 5.5rem;
  height: 5.5rem;
  color: var(--colour-muted-text);
  cursor: zoom-in;

  img {
    object-fit: cover;
  }

  &:hover {
    opacity: 0.85;
  }
}

.viewer {
  height: min(66dvh, 100vw);
}
