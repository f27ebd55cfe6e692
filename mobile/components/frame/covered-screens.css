/*
 * The navigator takes a covered screen out of the layout, which makes its list lose its place, and leaves the other
 * tabs within reach of the keyboard. Both are made invisible instead.
 */
#root [aria-hidden='true'][style*='display: none'],
#root [style*='z-index: -1'] > [aria-hidden='true'] {
  display: flex !important;
  visibility: hidden;
}
