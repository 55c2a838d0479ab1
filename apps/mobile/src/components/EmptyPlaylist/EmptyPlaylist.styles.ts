import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({ loading: { alignItems: 'center' } });
