import { Pressable, StyleSheet } from 'react-native';

export default function Tappable({ style, ...pressable }) {
  return (
    <Pressable role="button" style={({ pressed }) => [style, pressed && styles.pressed]} {...pressable} />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
