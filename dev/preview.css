/*
 * @gluestack-ui/toast gives its two wrappers an inline `pointerEvents: 'box-none'`, which
 * react-native-web ignores. Without this rule, they intercept clicks on the tab bar.
 */
div[style*='position: fixed']:has([role='alert']),
div[style*='position: fixed']:has([role='alert']) > div {
  pointer-events: none;
}
