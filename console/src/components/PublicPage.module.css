.mesh {
  display: grid;
  min-height: 100dvh;
  grid-template-columns: minmax(0, 1fr);
  place-items: center;
  padding: var(--mantine-spacing-xl) var(--mantine-spacing-md);
  background:
    radial-gradient(70vmax at 100% 0, #b9d2f9 6%, 36%, transparent),
    radial-gradient(70vmax at 0 100%, var(--mantine-color-blue-2) 6%, 38%, transparent),
    var(--ground);
}
