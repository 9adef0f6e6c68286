import { StyleSheet, type TextStyle } from 'react-native';

const stylesByKey = new Map<string, TextStyle>();

/**
 * Returns one shared object for all styles that equal `style`, without its undefined properties,
 * so that each is processed once. The values must come from a small set, such as the tokens.
 */
export function getCachedStyle<Style extends TextStyle>(style: Style): Style {
  const key = JSON.stringify(style);
  if (!stylesByKey.has(key))
    stylesByKey.set(key, StyleSheet.create({ style: JSON.parse(key) }).style);
  return stylesByKey.get(key) as Style;
}
