import type { StorybookConfig } from '@storybook/react-native-web-vite';

const config: StorybookConfig = {
  stories: ['../app/components/**/*.stories.tsx'],
  features: { sidebarOnboardingChecklist: false },
  framework: {
    name: '@storybook/react-native-web-vite',
    options: {
      builder: { viteConfigPath: '.storybook/vite.config.mts' },
      pluginReactOptions: {
        babel: { plugins: ['react-native-worklets/plugin'] },
      },
    },
  },
  core: { disableTelemetry: true, disableWhatsNewNotifications: true },
};

export default config;
