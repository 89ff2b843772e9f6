import { StyleSheet } from 'react-native-css-interop';
// Under test, NativeWind leaves it to us to register the core components.
import 'react-native-css-interop/dist/runtime/components';

StyleSheet.registerCompiled(JSON.parse(host.styles));
