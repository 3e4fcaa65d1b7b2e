import '@/lib/intl-polyfills';
import 'expo-router/entry';
import '@/lib/page';
