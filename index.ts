import './src/platform/offline/register';
import 'expo-router/entry';
