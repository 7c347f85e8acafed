.shell {
  --app-shell-border-color: var(--hairline);
}

.notices:empty {
  display: none;
}

/* A menu that has slid away must leave the tab order too. */
@media (width < 75em) {
  .navbar:not([data-open]) {
    visibility: hidden;
  }
}
