import '@/lib/intl-polyfills';
// First, so that the device's copy is being read while the rest starts.
import '@/store/planner-store';
import 'expo-router/entry';
import '@/lib/page';
