.hero {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 4px;
  height: clamp(14rem, 38vh, 22rem);
  padding: 0 16px 4rem;
  clip-path: ellipse(max(90%, 30rem) 100% at 50% 0);
  background: radial-gradient(
    ellipse 36% 110% at 100% 0,
    var(--colour-primary-dark) 99.8%,
    var(--colour-primary) 100%
  );
  color: var(--colour-on-primary);
  text-align: center;
}

.sheet {
  position: relative;
  width: min(26rem, 100% - 32px);
  margin: -4.5rem auto 32px;
  padding: clamp(20px, 5vw, 32px);
  border: 1px solid var(--colour-border);
  border-radius: var(--mantine-radius-md);
  background: var(--colour-surface);
}
