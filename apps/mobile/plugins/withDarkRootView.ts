import { AndroidConfig, type ConfigPlugin, withAndroidColorsNight } from 'expo/config-plugins';

/** Expo's `backgroundColor` has no dark form, so Android's window would flash light before the first screen. */
const withDarkRootView: ConfigPlugin<{ color: string }> = (config, { color }) =>
  withAndroidColorsNight(config, (mod) => {
    mod.modResults = AndroidConfig.Colors.assignColorValue(mod.modResults, {
      name: 'activityBackground',
      value: color,
    });
    return mod;
  });

export default withDarkRootView;
