import { useIsFocused } from '@react-navigation/native';
import { Suspense } from 'react';
import { StyleSheet, View } from 'react-native';

// Under an opaque screen the stack sets `display: none`, where a list measures no height, draws every row
// and loses its place.
export const STACK_OPTIONS = { headerShown: false, presentation: 'transparentModal' };

/** A covered screen keeps its layout, but cannot be seen or reached with the Tab key. */
function Coverable({ children }) {
  return <View style={[styles.screen, !useIsFocused() && styles.covered]}>{children}</View>;
}

export const screenLayout = ({ children }) => (
  <Coverable>
    <Suspense>{children}</Suspense>
  </Coverable>
);

const styles = StyleSheet.create({ screen: { flex: 1 }, covered: { visibility: 'hidden' } });
