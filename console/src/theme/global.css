@font-face {
  font-family: Manrope;
  font-weight: 600;
  font-display: swap;
  src: url('../../../assets/fonts/Manrope-SemiBold.ttf');
}

@font-face {
  font-family: Manrope;
  font-weight: 700;
  font-display: swap;
  src: url('../../../assets/fonts/Manrope-Bold.ttf');
}

@font-face {
  font-family: Manrope;
  font-weight: 800;
  font-display: swap;
  src: url('../../../assets/fonts/Manrope-ExtraBold.ttf');
}

body {
  background: var(--ground);
  font-weight: 600;
}

time {
  white-space: nowrap;
  font-variant-numeric: tabular-nums;
}

.mantine-Paper-root {
  --paper-border-color: var(--hairline);
}

/* A badge is a status: it is never cut short to fit a column. */
.mantine-Badge-root {
  min-width: max-content;
  letter-spacing: 0;
}

.mantine-InputWrapper-description {
  margin-top: 6px;
  line-height: 1.4;
}

.mantine-Modal-content,
.mantine-Drawer-content,
.mantine-Alert-body,
.mantine-Title-root {
  overflow-wrap: anywhere;
}

.mantine-Modal-title,
.mantine-Drawer-title {
  font-size: var(--mantine-font-size-xl);
  font-weight: 800;
  line-height: 1.25;
}
