/** A decorative icon. `path` is an export of `@mdi/js`. */
export function Icon({ path, size = 20 }: { path: string; size?: number }) {
  return (
    <svg viewBox="0 0 24 24" width={size} height={size} style={{ flex: 'none' }} aria-hidden>
      <path d={path} fill="currentColor" />
    </svg>
  );
}
