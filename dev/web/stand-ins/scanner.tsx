import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScannerProps } from '~/device/types';
import type { Controls } from '../controls';

const styles = StyleSheet.create({ picture: { flex: 1, backgroundColor: '#1e293b' } });

export function createScanner(controls: Controls) {
  return function Scanner({ onScan }: ScannerProps) {
    const report = useEffectEvent(onScan);
    useEffect(() => controls.onScan((tag) => report(tag)), []);
    return <View testID="scanner" style={styles.picture} />;
  };
}
