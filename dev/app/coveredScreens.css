/*
 * A phone keeps a covered screen laid out. The navigators' browser versions collapse it, and a list
 * then measures every row as empty and loses the reader's place. This hides it without that.
 */
#root div[style*='display: none']:is([aria-hidden='true'], :has(> [aria-hidden='true'])) {
  display: flex !important;
  visibility: hidden;
}
