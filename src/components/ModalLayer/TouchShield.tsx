import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** Slightly longer than the systems' double tap timeout. */
const DURATION_MS = 350;

/** Covers a modal that has just opened, so that the second tap of a double tap chooses nothing. */
export function TouchShield(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  // Without the prop, an empty view would be flattened away on a phone.
  return isActive ? (
    <View collapsable={false} style={StyleSheet.absoluteFill} />
  ) : null;
}
