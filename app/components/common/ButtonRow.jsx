import { Children } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { GAP } from '../../constants/tokens';
import { FILL } from './Across';

const LARGE_TEXT = 1.25;

/** Buttons of equal width, stacked where large text would cut their labels. */
export default function ButtonRow({ children }) {
  const stacked = useWindowDimensions().fontScale > LARGE_TEXT;
  return (
    <View style={[styles.buttons, !stacked && styles.sideBySide]}>
      {Children.toArray(children).map((button) => (
        <View key={button.key} style={!stacked && FILL}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { gap: GAP.tight }, sideBySide: { flexDirection: 'row' } });
