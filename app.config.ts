import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Life Counter',
  slug: 'card-game-life-counter',
  version: '1.0.0',
  scheme: 'lifecounter',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: [['expo-router', { asyncRoutes: { web: true, default: false }, sitemap: false }]],
};

export default config;
