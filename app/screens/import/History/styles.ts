import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create({ undo: { paddingRight: 8 } });
