import { StyleSheet } from 'react-native';

export const settingsStyles = StyleSheet.create({
  /** Aligns the segmented controls of all rows. */
  picker: { minWidth: '58%' },
});
