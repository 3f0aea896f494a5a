import { Platform, type KeyboardTypeOptions } from 'react-native';

/** The decimal pad has no minus sign, and neither has the numeric keyboard of iOS. */
export function getNumberKeyboard(allowsNegative: boolean): KeyboardTypeOptions {
  if (!allowsNegative) return 'decimal-pad';
  return Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
}
