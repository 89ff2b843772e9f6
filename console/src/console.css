@import '../../global.css';

@layer base {
  :root {
    --text-scale: 1;
    /* Keeps the keyboard's focus clear of the bars that stick to a page's edges. */
    scroll-padding-block: 5rem calc(9rem * var(--text-scale));
  }

  @media print {
    :root {
      --text-scale: 1 !important;
    }
  }

  body {
    @apply bg-background text-sm text-foreground antialiased;
    overflow-wrap: break-word;
  }

  /* Radix locks scrolling with an inline style sheet, which the content security policy refuses. */
  body:has([data-backdrop]) {
    overflow: hidden;
  }

  :focus-visible {
    @apply outline outline-2 outline-offset-2 outline-primary;
  }
}

.dark:root {
  color-scheme: dark;
}
