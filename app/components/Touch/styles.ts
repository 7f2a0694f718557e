import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create({ dimmed: { opacity: 0.55 } });
