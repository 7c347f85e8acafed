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
  text-wrap: pretty;
}

time {
  white-space: nowrap;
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

.mantine-EmptyState-title {
  font-weight: 800;
}

.mantine-EmptyState-description {
  text-wrap: balance;
}

/* A focused field clears the dialog's fixed title and buttons. */
.mantine-Modal-content {
  scroll-padding-block: 7rem;
}

.mantine-Modal-content,
.mantine-Alert-body,
.mantine-Title-root {
  overflow-wrap: anywhere;
}

.mantine-Modal-title {
  font-size: var(--mantine-font-size-xl);
  font-weight: 800;
  line-height: 1.25;
}

@media (pointer: coarse) {
  .mantine-Button-root,
  .mantine-ActionIcon-root,
  .mantine-Input-input {
    min-width: 44px;
    min-height: 44px;
  }

  /* Safari zooms in on a field with smaller text. */
  .mantine-Input-input {
    font-size: max(1rem, var(--input-fz, 1rem));
  }
}
