import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create({ field: { gap: 6 } });
